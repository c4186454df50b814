#!/bin/sh
# An Xcode build phase. react-native-config lets a build succeed without its env file.
set -eu

if [ "$CONFIGURATION" = Release ] && ! grep -Eqs "^API_URL=[\"']?https://" "$SRCROOT/../.env.production"; then
  echo "error: API_URL in .env.production must be an https URL" >&2
  exit 1
fi
