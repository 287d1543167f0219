#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throw-away PostgreSQL on a free port.
set -euo pipefail

for folder in /usr/lib/postgresql/*/bin; do
  PATH=$folder:$PATH
done
if ! command -v initdb >/dev/null; then
  echo 'Install PostgreSQL first: apt-get install postgresql' >&2
  exit 1
fi

home=$(mktemp -d /tmp/streamside-postgres.XXXXXX)
port=$(node -e "
  const probe = require('node:net').createServer().listen(0, '127.0.0.1', () => {
    console.log(String(probe.address().port));
    probe.close();
  });")

# PostgreSQL refuses to run as root.
as_owner() {
  if [ "$(id -u)" = 0 ]; then
    chown postgres "$home"
    (cd "$home" && runuser -u postgres -- "$(command -v "$1")" "${@:2}")
  else
    "$@"
  fi >/dev/null
}

trap 'as_owner pg_ctl -D "$home/data" -m immediate stop; rm -rf "$home"' EXIT
as_owner initdb -D "$home/data" -U postgres -A trust -E UTF8 --no-locale --no-sync
as_owner pg_ctl -D "$home/data" -l "$home/log" -o "-h 127.0.0.1 -p $port -k $home" -w start

TEST_DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres "$@"
