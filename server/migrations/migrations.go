// Package migrations embeds the SQL schema migrations.
package migrations

import "embed"

// Files holds the up and down migrations, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
