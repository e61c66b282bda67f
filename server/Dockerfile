FROM python:3.11-slim AS dependencies
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-interaction

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH PYTHONUNBUFFERED=1 MEDIA_ROOT=/var/lib/muruna/media
RUN useradd --system muruna && install --directory --owner muruna $MEDIA_ROOT
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY manage.py ./
COPY config config
COPY apps apps
USER muruna
EXPOSE 8000
# TRUSTED_PROXY_COUNT, not uvicorn, decides whether forwarded headers are read.
CMD ["uvicorn", "config.asgi:application", "--host", "0.0.0.0", "--no-proxy-headers", "--ws-per-message-deflate", "false"]
