# Two API nodes over one database and one media volume. Put an HTTPS proxy in front of ports 4000 and 4001.
x-api: &api
    build:
        context: .
        args:
            EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    env_file: .env
    environment:
        DATABASE_URL: postgres://spares_owner:${OWNER_PASSWORD:?Set it in .env}@database/spares
        HOST: 0.0.0.0
        PORT: '4000'
        DATA_DIR: /data
        TRUSTED_PROXIES: '1'
        POSTGRES_PASSWORD: ''
        EDITOR_PASSWORD: ''
    volumes:
        - media:/data
    depends_on:
        database:
            condition: service_healthy
    restart: unless-stopped

services:
    database:
        image: postgres:17
        environment:
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
            OWNER_PASSWORD: ${OWNER_PASSWORD:?Set it in .env}
            EDITOR_PASSWORD: ${EDITOR_PASSWORD:?Set it in .env}
        ports:
            - 127.0.0.1:5432:5432
        volumes:
            - database:/var/lib/postgresql/data
            - ./migrations/setup.sql:/docker-entrypoint-initdb.d/setup.sql:ro
            - ./migrations/roles.sql:/docker-entrypoint-initdb.d/roles.sql:ro
        shm_size: 1gb
        healthcheck:
            test: [CMD, pg_isready, --host=127.0.0.1, --username=postgres]
            interval: 5s
            retries: 20
        restart: unless-stopped

    api-1:
        <<: *api
        ports:
            - 127.0.0.1:4000:4000

    api-2:
        <<: *api
        ports:
            - 127.0.0.1:4001:4000

volumes:
    database:
    media:
