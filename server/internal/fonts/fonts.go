// Package fonts embeds the two Inter weights that the server's pages and documents use.
package fonts

import _ "embed" // Enables the go:embed directives.

// Regular is Inter 400 as TrueType.
//
//go:embed Inter-Regular.ttf
var Regular []byte

// Bold is Inter 700 as TrueType.
//
//go:embed Inter-Bold.ttf
var Bold []byte
