package sms

import (
	"slices"
	"strings"
	"unicode/utf16"
)

// The alphabet of 3GPP TS 23.038. An extension character takes two units.
const (
	gsmBasicCharacters = "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
		"¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
	gsmExtensionCharacters = "\f^{}\\[~]|€"
)

type encoding struct {
	singleCapacity int
	partCapacity   int
	countUnits     func(character rune) int
}

var (
	gsmEncoding = encoding{singleCapacity: 160, partCapacity: 153, countUnits: func(character rune) int {
		if strings.ContainsRune(gsmExtensionCharacters, character) {
			return 2
		}
		return 1
	}}
	ucs2Encoding = encoding{singleCapacity: 70, partCapacity: 67, countUnits: utf16.RuneLen}
)

// Size is what a text costs to send.
type Size struct {
	UnitCount int
	PartCount int
	// UnicodeCharacters are the distinct characters that force UCS-2.
	UnicodeCharacters []string
}

// MeasureText returns the size of text. A two-unit character is never split between parts.
func MeasureText(text string) Size {
	size := Size{PartCount: 1, UnicodeCharacters: listUnicodeCharacters(text)}
	textEncoding := gsmEncoding
	if len(size.UnicodeCharacters) > 0 {
		textEncoding = ucs2Encoding
	}
	partUnitCount := 0
	for _, character := range text {
		unitCount := textEncoding.countUnits(character)
		if partUnitCount+unitCount > textEncoding.partCapacity {
			size.PartCount++
			partUnitCount = 0
		}
		partUnitCount += unitCount
		size.UnitCount += unitCount
	}
	if size.UnitCount <= textEncoding.singleCapacity {
		size.PartCount = 1
	}
	return size
}

func listUnicodeCharacters(text string) []string {
	characters := []string{}
	for _, character := range text {
		if !strings.ContainsRune(gsmBasicCharacters+gsmExtensionCharacters, character) && !slices.Contains(characters, string(character)) {
			characters = append(characters, string(character))
		}
	}
	return characters
}
