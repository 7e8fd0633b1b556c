// Package fonts embeds the two Inter weights that the server's pages and documents use. fpdf
// parses every glyph for every document, so the files hold only U+0000-052F, U+1E00-1EFF and
// U+2000-2BFF (Latin, Greek, Cyrillic and symbols), cut with fontTools' pyftsubset.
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
