#!/bin/bash
set -e

bundle="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# Sentry's wrapper uploads source maps, and fails the build if it cannot.
if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$bundle"
else
  "$bundle"
fi
