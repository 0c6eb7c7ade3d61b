FROM python:3.11-slim AS build

WORKDIR /app
COPY pyproject.toml requirements.lock ./
# The lock file also pins the development tools. Used as constraints, it installs only the server's
# dependencies, at the locked versions.
RUN pip install --no-cache-dir uv \
    && uv venv /opt/venv \
    && uv pip install --python /opt/venv --no-cache --compile-bytecode \
        --requirements pyproject.toml --constraints requirements.lock

FROM python:3.11-slim

ENV PATH=/opt/venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    UPLOAD_DIRECTORY=/data/uploads

RUN useradd --system --uid 10001 deskmate && install -d -o deskmate /data/uploads

WORKDIR /app
COPY --from=build /opt/venv /opt/venv
COPY alembic.ini ./
COPY migrations migrations
COPY content content
COPY deskmate deskmate

USER deskmate
VOLUME /data/uploads
EXPOSE 8000
HEALTHCHECK CMD ["python", "-c", "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"]
CMD ["python", "-m", "deskmate.cli", "serve", "--host", "0.0.0.0"]
