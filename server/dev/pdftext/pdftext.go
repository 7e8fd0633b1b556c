// Package pdftext reads the text of a PDF in tests, with Poppler's pdftotext.
package pdftext

import (
	"bytes"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

// ExtractText returns the text of pdf in its printed layout.
func ExtractText(t testing.TB, pdf []byte) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "pdftotext", "-layout", "-", "-")
	command.Stdin = bytes.NewReader(pdf)
	text, err := command.Output()
	require.NoError(t, err, "pdftotext (poppler-utils) must be on PATH")
	return string(text)
}
