#!/bin/sh
# An Xcode build phase, run once the app's Info.plist has been written.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the dev server speak plain HTTP, which a release refuses.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ "${VAIROLAR_MAPS_API_KEY:-unset}" = unset ]; then
  echo "error: A release needs VAIROLAR_MAPS_API_KEY in ios/Local.xcconfig (see docs/phones.md)" >&2
  exit 1
fi
