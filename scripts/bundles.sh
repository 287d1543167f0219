#!/usr/bin/env bash
# Builds the release JavaScript for each phone platform and compiles it with Hermes.
set -euo pipefail

hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc
[ "$(uname)" = Darwin ] && hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc
mkdir -p build/bundles

# One after the other: loading Metro's config empties NativeWind's styles for both.
for platform in ios android; do
  bundle=build/bundles/$platform
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$bundle.js"
  "$hermesc" -O -w -emit-binary -out "$bundle.hbc" "$bundle.js"
  echo "$platform: $(wc -c < "$bundle.hbc") bytes of Hermes bytecode"
done
