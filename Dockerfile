FROM node:20-bookworm-slim AS build
WORKDIR /saleta
ARG SALETA_TILE_URL
ARG SALETA_TILE_CREDIT
ENV EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 EXPO_UNSTABLE_HEADLESS=1
COPY . .
RUN npm ci && npm run build && npm prune --omit=dev && rm -r dev test bench

FROM node:20-bookworm-slim
WORKDIR /saleta
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIR=/var/lib/saleta
COPY --from=build /saleta .
RUN install -d -o node -g node /var/lib/saleta
USER node
VOLUME /var/lib/saleta
EXPOSE 3000
CMD ["node", "backend/dist/main.js"]
