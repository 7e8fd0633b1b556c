package importer

import (
	"fmt"
	"slices"
	"strconv"

	"zeemplan/server/internal/contract"
)

// rowGroup is a relation's row followed by its rows of the additions sheet. It is imported or
// rejected as a whole, so that the download of rejected rows can be imported again.
type rowGroup []*parsedRow

// resolveRows rejects the rows that conflict with each other or with existing relations, links
// customers to their paying clients, and returns the groups to import.
func resolveRows(rows []*parsedRow, existing directory) []rowGroup {
	groups := groupRows(rows, existing)
	for _, group := range groups {
		group.spreadRejection()
	}
	for _, group := range groups {
		if client := group[0]; !client.isRejected() && client.relation.Kind == contract.RelationKindClient {
			indexID(existing.clientIDsByName, client.relation.Name, client.relation.ID)
			if client.linkCode != "" && client.linkCode != foldName(client.relation.Name) {
				indexID(existing.clientIDsByName, client.linkCode, client.relation.ID)
			}
		}
	}
	for _, group := range groups {
		linkPayingClient(group[0], existing)
		group.spreadRejection()
	}
	return slices.DeleteFunc(groups, func(group rowGroup) bool { return group[0].isRejected() })
}

func groupRows(rows []*parsedRow, existing directory) []rowGroup {
	var groups []rowGroup
	groupIndexByKey := map[[2]string]int{}
	for _, candidate := range rows {
		if candidate.relation == nil {
			continue
		}
		key := [2]string{candidate.duplicateKey, candidate.linkCode}
		earlierIndex, hasEarlier := groupIndexByKey[key]
		if match, exists := existing.relationByKey[candidate.duplicateKey]; exists {
			candidate.addErrorAbout(columnName, reasonDuplicateRelation, match.Name+", "+match.Street)
		}
		if hasEarlier && !groups[earlierIndex][0].isRejected() {
			earlier := groups[earlierIndex][0]
			candidate.addErrorAbout(columnName, reasonDuplicateRow, fmt.Sprintf("%s: %s", earlier.describeFor(candidate), earlier.relation.Street))
			continue
		}
		groupIndexByKey[key] = len(groups)
		groups = append(groups, rowGroup{candidate})
	}
	for _, addition := range rows {
		if !addition.table.listsAdditions() {
			continue
		}
		if index, exists := groupIndexByKey[[2]string{addition.duplicateKey, addition.linkCode}]; exists {
			groups[index] = append(groups[index], addition)
		} else {
			addition.addErrorAbout(columnName, reasonUnknownCustomer, "")
		}
	}
	return groups
}

func linkPayingClient(customer *parsedRow, existing directory) {
	if customer.payingClient == "" || customer.isRejected() {
		return
	}
	switch clientIDs := existing.clientIDsByName[foldName(customer.payingClient)]; len(clientIDs) {
	case 0:
		customer.addError(columnPayingClient, reasonUnknownClient)
	case 1:
		customer.relation.ParentClientID = &clientIDs[0]
	default:
		customer.addError(columnPayingClient, reasonAmbiguousClient)
	}
}

func (g rowGroup) spreadRejection() {
	rejectedIndex := slices.IndexFunc(g, (*parsedRow).isRejected)
	if rejectedIndex < 0 {
		return
	}
	for _, member := range g {
		if !member.isRejected() {
			member.addErrorAbout(columnName, reasonRelatedRowRejected, g[rejectedIndex].describeFor(member))
		}
	}
}

// describeFor returns the row's number for an error of other, with its sheet when that differs.
func (r *parsedRow) describeFor(other *parsedRow) string {
	if r.table == other.table {
		return strconv.Itoa(r.row.number)
	}
	return fmt.Sprintf("%d (%s)", r.row.number, r.table.name)
}
