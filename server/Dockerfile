FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir "poetry>=2.5,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock ./
RUN POETRY_VIRTUALENVS_IN_PROJECT=true poetry install --only main --no-interaction --compile

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    MEDIA_DIRECTORY=/var/lib/dogear/media
RUN useradd --create-home --uid 1000 dogear && install --directory --owner dogear "$MEDIA_DIRECTORY"
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY pyproject.toml ./
COPY migrations migrations
COPY dogear dogear
USER dogear
VOLUME /var/lib/dogear/media
EXPOSE 8000
CMD ["uvicorn", "dogear.asgi:app", "--host", "0.0.0.0"]
