// Package migrations embeds the forward-only SQL migrations.
package migrations

import "embed"

// Files holds the goose migration files.
//
//go:embed *.sql
var Files embed.FS
