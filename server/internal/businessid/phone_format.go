package businessid

import "github.com/nyaruka/phonenumbers"

// FormatPhone returns a normalized number in groups, such as "+31 38 123 4567". Any other text is
// returned unchanged.
func FormatPhone(phone string) string {
	number, err := phonenumbers.Parse(phone, "")
	if err != nil {
		return phone
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}
