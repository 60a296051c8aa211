#!/bin/bash
# An Xcode build phase: builds the map page and its tiles, and copies them into the app bundle.
set -euo pipefail

# Xcode's PATH lacks the directory of node and npm.
PATH="$(dirname "$NODE_BINARY"):$PATH"

cd "$PROJECT_DIR/.."
npm run map
rsync --archive --delete map/dist/ "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/map/"
