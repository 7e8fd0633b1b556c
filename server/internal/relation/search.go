package relation

import (
	"regexp"
	"strings"

	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/textnorm"
)

var (
	phoneSearchPattern = regexp.MustCompile(`^[+(]?\d[\d ()./-]{3,}$`)
	// searchTermPattern keeps a house number with the word before it: alone it would match any phone.
	searchTermPattern = regexp.MustCompile(`\S+(?: \d{1,3}\b)?`)

	phoneSeparatorRemover = strings.NewReplacer("(0)", "", " ", "", "(", "", ")", "", ".", "", "/", "", "-", "")
	nationalPhoneReplacer = strings.NewReplacer("+31", "0", "+32", "0")
)

// buildSearchText returns the value of relations.search_text. It holds the postcode without its
// space, and the phone in both its international and its national form.
func buildSearchText(relation model.Relation) string {
	phone := optional.GetOr(relation.Phone, "")
	return textnorm.FoldText(strings.Join([]string{
		relation.Name, optional.GetOr(relation.ContactPerson, ""), relation.Street, relation.City,
		strings.ReplaceAll(relation.Postcode, " ", ""), phone, nationalPhoneReplacer.Replace(phone),
	}, " "))
}

// splitSearchTerms returns the substrings that search_text must all contain.
func splitSearchTerms(search string) []string {
	search = textnorm.FoldText(search)
	if !phoneSearchPattern.MatchString(search) {
		return searchTermPattern.FindAllString(search, -1)
	}
	phone := phoneSeparatorRemover.Replace(search)
	if internationalNumber, hasExitCode := strings.CutPrefix(phone, "003"); hasExitCode {
		phone = "+3" + internationalNumber
	}
	return []string{phone}
}
