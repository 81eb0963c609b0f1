# Not run: this file was written without Docker at hand. See docs/hosting.md.

# The full image has the compiler that better-sqlite3 needs when no prebuilt binary fits.
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
# Packing installs the dependencies and builds the catalogue, the web app and the server.
RUN npm pack --pack-destination /tmp
WORKDIR /app
RUN npm init --yes && npm install --omit=dev /tmp/keto-recipe-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /app /app
RUN install -d -m 700 -o node -g node /data
ENV PATH=/app/node_modules/.bin:$PATH HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["keto-recipe"]
