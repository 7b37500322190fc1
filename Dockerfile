FROM node:22-slim AS build
# better-sqlite3 compiles itself where its prebuilt binary cannot be fetched.
RUN apt-get update && apt-get install -y --no-install-recommends python3 make g++
WORKDIR /app
COPY . .
# Installing also builds the server and the web app.
RUN npm ci --no-audit --no-fund
RUN npm pkg delete workspaces scripts devDependencies && npm prune --no-audit --no-fund

FROM node:22-slim
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/bin bin
COPY --from=build /app/dist dist
RUN ln -s /app/bin/doorplate.js /usr/local/bin/doorplate && install -d -o node -m 700 /data
ENV NODE_ENV=production DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=10s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 8080}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["doorplate"]
