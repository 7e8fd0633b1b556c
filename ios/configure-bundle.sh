#!/bin/sh
# An Xcode build phase for the parts of the bundle that depend on the checkout or the configuration.
set -eu

firebase_config="$SRCROOT/Zeemplan/GoogleService-Info.plist"
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# Metro and the dev server use plain HTTP on the local network. A release build allows HTTPS only.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
