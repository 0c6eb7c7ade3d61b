import secrets


def generate_six_digit_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"
