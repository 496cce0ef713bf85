#!/usr/bin/env bash
# Fails if regenerating the API types or the app's migrations changes any file.
set -euo pipefail

print_checksums() {
  find server/openapi.json src/domain/apiSchema.generated.ts src/db/migrations -type f -exec cksum {} + | sort
}

checksums_before=$(print_checksums)
npm run -s generate:api
npm run -s generate:app-migration >/dev/null
if ! diff <(echo "$checksums_before") <(print_checksums); then
  echo 'Generated files were outdated and have been regenerated. Review and commit them.' >&2
  exit 1
fi
