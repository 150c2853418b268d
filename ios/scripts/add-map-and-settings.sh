#!/bin/bash
set -e
cd "$SRCROOT/.."

"$NODE_BINARY" --import tsx tools/map/export-map.cli.ts "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"

# Writes into the built app's Info.plist, so that no key enters the one under version control.
apply_setting() {
  value=$("$NODE_BINARY" -p "require('./tools/phone/build-settings.cjs').readBuildSettings().$2")
  plutil -replace "$1" -string "$value" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
}

apply_setting CFBundleShortVersionString version
apply_setting CFBundleVersion HAULNOTE_BUILD_NUMBER
apply_setting TSLocationManagerLicense HAULNOTE_GEOLOCATION_LICENCE_IOS
