#!/usr/bin/env bash
# An Xcode build phase: puts the packs that come with the app into its bundle.
set -e

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" scripts/build.js core
rsync -a --delete build/bundled/packs "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
