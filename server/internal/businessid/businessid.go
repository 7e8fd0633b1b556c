// Package businessid normalizes and checks identifiers and contact details. Each Normalize
// function returns the form to store and whether the input is valid.
package businessid

import (
	"regexp"
	"strconv"
	"strings"
	"unicode"
)

var (
	ibanPattern             = regexp.MustCompile(`^[A-Z]{2}\d{2}[A-Z0-9]{11,30}$`)
	dutchVATPattern         = regexp.MustCompile(`^NL\d{9}B\d{2}$`)
	foreignVATPattern       = regexp.MustCompile(`^[A-Z]{2}[A-Z0-9]{2,13}$`)
	dutchChamberPattern     = regexp.MustCompile(`^\d{8}$`)
	enterpriseNumberPattern = regexp.MustCompile(`^[01]\d{9}$`)
)

// NormalizeIBAN checks the mod-97 checksum.
func NormalizeIBAN(text string) (string, bool) {
	iban := removeSeparators(text)
	return iban, ibanPattern.MatchString(iban) && calculateMod97(iban[4:]+iban[:4]) == 1
}

// FormatIBAN inserts a space after every four characters.
func FormatIBAN(iban string) string {
	var groups []string
	for start := 0; start < len(iban); start += 4 {
		groups = append(groups, iban[start:min(start+4, len(iban))])
	}
	return strings.Join(groups, " ")
}

// NormalizeVATNumber checks the checksum of a Dutch or Belgian number, and the shape of any other.
func NormalizeVATNumber(text string) (string, bool) {
	number := removeSeparators(text)
	switch {
	case strings.HasPrefix(number, "NL"):
		// Sole traders' numbers pass mod 97 instead of the 11-test.
		return number, dutchVATPattern.MatchString(number) && (passesElevenTest(number[2:11]) || calculateMod97(number) == 1)
	case strings.HasPrefix(number, "BE"):
		return number, isEnterpriseNumber(number[2:])
	default:
		return number, foreignVATPattern.MatchString(number)
	}
}

// NormalizeChamberNumber checks a Dutch KvK number or a Belgian enterprise number.
func NormalizeChamberNumber(text, country string) (string, bool) {
	number := removeSeparators(text)
	switch country {
	case "NL":
		return number, dutchChamberPattern.MatchString(number)
	case "BE":
		number = strings.TrimPrefix(number, "BE")
		return number, isEnterpriseNumber(number)
	default:
		return number, true
	}
}

func isEnterpriseNumber(digits string) bool {
	if !enterpriseNumberPattern.MatchString(digits) {
		return false
	}
	checkDigits, _ := strconv.Atoi(digits[8:])
	return checkDigits == 97-calculateMod97(digits[:8])
}

func passesElevenTest(digits string) bool {
	sum := 0
	for index := range 8 {
		sum += int(digits[index]-'0') * (9 - index)
	}
	return sum%11 == int(digits[8]-'0')
}

// calculateMod97 reads text as a number in which A to Z stand for 10 to 35.
func calculateMod97(text string) int {
	remainder := 0
	for _, character := range text {
		if character >= 'A' {
			remainder = (remainder*100 + int(character-'A') + 10) % 97
		} else {
			remainder = (remainder*10 + int(character-'0')) % 97
		}
	}
	return remainder
}

func removeSeparators(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '.' {
			return -1
		}
		return unicode.ToUpper(character)
	}, text)
}
