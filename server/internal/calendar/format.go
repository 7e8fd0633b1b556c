package calendar

import "fmt"

var monthNames = map[string][12]string{
	"nl": {"januari", "februari", "maart", "april", "mei", "juni", "juli", "augustus", "september", "oktober", "november", "december"},
	"en": {"January", "February", "March", "April", "May", "June", "July", "August", "September", "October", "November", "December"},
}

// FormatLong returns a date such as "9 maart 2027" for language "nl" or "en".
func (d Date) FormatLong(language string) string {
	year, month, day := d.Time().Date()
	return fmt.Sprintf("%d %s %d", day, monthNames[language][month-1], year)
}

// FormatNumeric returns a date such as "09-03-2027".
func (d Date) FormatNumeric() string { return d.Time().Format("02-01-2006") }
