# Put DOMAIN and POSTGRES_PASSWORD in a .env file beside this one, then: docker compose up -d
services:
  app:
    build: .
    restart: unless-stopped
    stop_grace_period: 40s
    environment:
      DATABASE_URL: postgres://courier@db/courier
      # Apart from the URL, so that any character may be in it.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      TRUST_PROXY: "1"
      MAP_TILE_URL: ${MAP_TILE_URL:-}
      MAP_TILE_CREDIT: ${MAP_TILE_CREDIT:-}
      RATE_LIMIT_FACTOR: ${RATE_LIMIT_FACTOR:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    depends_on:
      db:
        condition: service_healthy

  db:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: courier
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "-h", "127.0.0.1", "-U", "courier"]
      interval: 5s
      retries: 12

  proxy:
    image: caddy:2
    restart: unless-stopped
    ports:
      - "80:80"
      - "443:443"
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    volumes:
      - certificates:/data

configs:
  caddyfile:
    content: |
      {
        # An error line would otherwise hold the request, and with it a pass link or a position.
        log {
          format filter {
            wrap json
            fields {
              request delete
            }
          }
        }
      }
      ${DOMAIN} {
        reverse_proxy {
          dynamic a app 3000 {
            refresh 5s
          }
          lb_try_duration 5s
        }
      }

volumes:
  database:
  certificates:
