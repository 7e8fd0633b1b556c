package money

import (
	"fmt"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// FormatCents returns an amount such as "€ 1.250,00" for languageCode "nl" or "€ 1,250.00" for "en".
func FormatCents(cents int64, languageCode string) string {
	sign, decimalSeparator := "", "."
	if cents < 0 {
		sign, cents = "-", -cents
	}
	if languageCode == "nl" {
		decimalSeparator = ","
	}
	euros := message.NewPrinter(language.Make(languageCode)).Sprintf("%d", cents/100)
	return fmt.Sprintf("€ %s%s%s%02d", sign, euros, decimalSeparator, cents%100)
}
