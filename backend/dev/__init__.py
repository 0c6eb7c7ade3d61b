"""Development tooling. The production server runs without this package."""
