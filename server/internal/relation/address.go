package relation

import (
	"fmt"
	"regexp"
	"strings"

	"zeemplan/server/internal/model"
	"zeemplan/server/internal/textnorm"
)

const houseNumberWidth = 6

var (
	// postcodePattern finds a Dutch or Belgian postcode before the city at the end of an address.
	postcodePattern = regexp.MustCompile(`[ ,](\d{4})(?: ?([a-z]{2}))?[ ,]+\D+$`)
	numberPattern   = regexp.MustCompile(`\d+`)
)

// FormatAddress returns a relation's address on one line.
func FormatAddress(relation model.Relation) string {
	return fmt.Sprintf("%s, %s %s", relation.Street, relation.Postcode, relation.City)
}

// BuildAddressSortKey returns a key that orders addresses by postcode, street and numeric house
// number. fallbackPostcode serves for an address that names none.
func BuildAddressSortKey(address, fallbackPostcode string) string {
	address = textnorm.FoldText(address)
	postcode := strings.ReplaceAll(strings.ToLower(fallbackPostcode), " ", "")
	if match := postcodePattern.FindStringSubmatch(address); match != nil {
		postcode = match[1] + match[2]
	}
	return postcode + " " + numberPattern.ReplaceAllStringFunc(address, func(digits string) string {
		return fmt.Sprintf("%0*s", houseNumberWidth, digits)
	})
}
