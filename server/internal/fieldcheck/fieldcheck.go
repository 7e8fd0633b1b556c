// Package fieldcheck normalizes identifier and contact fields in place and collects their errors.
package fieldcheck

import (
	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/businessid"
)

// Checker checks the fields of one entity in Country. Its methods pass over nil and empty values.
// Messages omit the values, which are personal data.
type Checker struct {
	apperror.FieldErrors
	Country string
}

// CheckPostcode normalizes *value or records reason invalid_postcode.
func (c *Checker) CheckPostcode(field string, value *string) {
	c.checkField(field, value, "invalid_postcode", "a postcode of "+c.Country, func(text string) (string, bool) {
		return businessid.NormalizePostcode(text, c.Country)
	})
}

// CheckPhone normalizes *value or records reason invalid_phone.
func (c *Checker) CheckPhone(field string, value *string) {
	c.checkField(field, value, "invalid_phone", "a phone number", func(text string) (string, bool) {
		return businessid.NormalizePhone(text, c.Country)
	})
}

// CheckChamberNumber normalizes *value or records reason invalid_chamber_number.
func (c *Checker) CheckChamberNumber(field string, value *string) {
	c.checkField(field, value, "invalid_chamber_number", "a chamber number of "+c.Country, func(text string) (string, bool) {
		return businessid.NormalizeChamberNumber(text, c.Country)
	})
}

// CheckEmail normalizes *value or records reason invalid_email.
func (c *Checker) CheckEmail(field string, value *string) {
	c.checkField(field, value, "invalid_email", "one e-mail address", businessid.NormalizeEmail)
}

// CheckVATNumber normalizes *value or records reason invalid_vat_number.
func (c *Checker) CheckVATNumber(field string, value *string) {
	c.checkField(field, value, "invalid_vat_number", "a VAT number with a valid checksum", businessid.NormalizeVATNumber)
}

// CheckIBAN normalizes *value or records reason invalid_iban.
func (c *Checker) CheckIBAN(field string, value *string) {
	c.checkField(field, value, "invalid_iban", "an IBAN with a valid checksum", businessid.NormalizeIBAN)
}

func (c *Checker) checkField(field string, value *string, reason, expected string, normalize func(string) (string, bool)) {
	if value == nil || *value == "" {
		return
	}
	normalized, isValid := normalize(*value)
	if !isValid {
		c.Add(field, reason, "must be %s", expected)
		return
	}
	*value = normalized
}
