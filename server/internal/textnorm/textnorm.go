// Package textnorm normalizes text that users typed.
package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// These letters have no Unicode decomposition into a base letter and an accent.
var letterReplacer = strings.NewReplacer("ı", "i", "ł", "l", "ø", "o", "đ", "d", "ß", "ss", "æ", "ae", "œ", "oe", "’", "'")

// CollapseSpace trims text and replaces each run of white space, line breaks included, by one space.
func CollapseSpace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// FoldText returns text in lower case, without accents and with collapsed white space.
func FoldText(text string) string {
	if !strings.ContainsFunc(text, func(character rune) bool { return character > unicode.MaxASCII }) {
		return CollapseSpace(strings.ToLower(text))
	}
	unaccented := strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII && unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return CollapseSpace(letterReplacer.Replace(unaccented))
}

// TruncateText returns at most the first maxLength characters of text.
func TruncateText(text string, maxLength int) string {
	if len(text) <= maxLength {
		return text
	}
	characters := []rune(text)
	return string(characters[:min(len(characters), maxLength)])
}
