package businessid

import (
	"net/mail"
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"
)

const maxEmailByteCount = 254

var (
	dutchPostcodePattern   = regexp.MustCompile(`^\d{4}[A-Z]{2}$`)
	belgianPostcodePattern = regexp.MustCompile(`^\d{4}$`)
	emailDomainPattern     = regexp.MustCompile(`@[^@.]+(\.[^@.]+)+$`)
)

// NormalizePostcode returns "1234 AB" for NL and "2000" for BE. Other countries are not checked.
func NormalizePostcode(text, country string) (string, bool) {
	postcode := removeSeparators(text)
	switch country {
	case "NL":
		if !dutchPostcodePattern.MatchString(postcode) {
			return text, false
		}
		return postcode[:4] + " " + postcode[4:], true
	case "BE":
		return postcode, belgianPostcodePattern.MatchString(postcode)
	default:
		return strings.TrimSpace(text), true
	}
}

// NormalizeEmail returns one bare address in lower case.
func NormalizeEmail(text string) (string, bool) {
	email := strings.ToLower(strings.TrimSpace(text))
	address, err := mail.ParseAddress(email)
	return email, err == nil && len(email) <= maxEmailByteCount && address.Address == email && emailDomainPattern.MatchString(email)
}

// NormalizePhone returns the E.164 form, reading a national number as one of country.
func NormalizePhone(text, country string) (string, bool) {
	number, err := phonenumbers.Parse(text, country)
	if err != nil || !phonenumbers.IsPossibleNumber(number) {
		return text, false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}
