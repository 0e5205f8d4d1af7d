// Package fonts embeds Golos Text, the typeface of the staff pages and PDF receipts.
// Its licence is in OFL.txt.
package fonts

import "embed"

// Files holds one TrueType file per weight.
//
//go:embed *.ttf
var Files embed.FS
