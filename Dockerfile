FROM node:20-trixie-slim AS build
WORKDIR /build
COPY . .
ARG EXPO_PUBLIC_SENTRY_DSN
RUN npm run build

FROM node:20-trixie-slim
# The client tools are for `spares backup` and `spares restore`, and match the database in docker-compose.yml.
RUN apt-get update \
    && apt-get install -y --no-install-recommends postgresql-client-17 \
    && rm -rf /var/lib/apt/lists/* \
    && install -d -o node -g node /data
WORKDIR /app
COPY package.json package-lock.json ./
COPY mobile/package.json mobile/
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force
COPY migrations migrations
COPY --from=build /build/dist dist

ARG EXPO_PUBLIC_SENTRY_DSN
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data EXPO_PUBLIC_SENTRY_DSN=$EXPO_PUBLIC_SENTRY_DSN
USER node
EXPOSE 4000
HEALTHCHECK --start-period=180s CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["node", "dist/src/cli/main.js"]
CMD ["serve"]
