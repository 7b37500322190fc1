# Settings come from .env. See .env.example and docs/deployment.md.
services:
  doorplate:
    build: .
    restart: unless-stopped
    ports:
      - '${HOST:-0.0.0.0}:${PORT:-8080}:8080'
    environment:
      DATABASE_URL: ${DATABASE_URL:-}
      SECRET_KEY: ${SECRET_KEY:-}
      SETUP_TOKEN: ${SETUP_TOKEN:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
    volumes:
      - data:/data
    depends_on:
      postgres:
        condition: service_healthy
        required: false

  postgres:
    image: postgres:17
    profiles: [postgres]
    restart: unless-stopped
    environment:
      POSTGRES_USER: doorplate
      # It has no default, and PostgreSQL refuses to start without one.
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:-}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=doorplate]
      interval: 5s
      retries: 12

volumes:
  data:
  postgres:
