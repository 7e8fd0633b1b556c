package money

// GetVATRates returns the VAT percentages that a company in country "NL" or "BE" can charge.
func GetVATRates(country string) []int {
	if country == "BE" {
		return []int{0, 6, 9, 12, 21}
	}
	return []int{0, 6, 9, 21}
}
