package billing

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/collection"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/invoicepdf"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/textnorm"
)

// proposal is one invoice of a batch.
type proposal struct {
	invoicepdf.Document
	// blockingError names the fields that prevent issuing.
	blockingError error
}

// proposalKey is what the assignments on one invoice of a batch have in common.
type proposalKey struct {
	payerID uuid.UUID
	// customerID is set when the paying client wants an invoice per customer.
	customerID uuid.UUID
	// A collective invoice may cover one calendar month.
	month    calendar.Date
	vatTerms vatTerms
	// mixedAssignmentID isolates an assignment whose own lines have different vatTerms.
	mixedAssignmentID uuid.UUID
}

type vatTerms struct {
	mode            contract.VATMode
	gAccountPercent int
}

// ListInvoiceProposals returns the invoices that a batch would create from the work in a period.
func (s *Service) ListInvoiceProposals(ctx context.Context, actor model.Actor, params contract.ListInvoiceProposalsParams) (contract.InvoiceProposalList, error) {
	tx := s.db.WithContext(ctx)
	query := selectWorkLines(tx, actor.CompanyID)
	if params.From != nil {
		query = query.Where("assignments.date >= ?", *params.From)
	}
	if params.To != nil {
		query = query.Where("assignments.date <= ?", *params.To)
	}
	work, err := database.FindAll[workLine](query)
	if err != nil {
		return contract.InvoiceProposalList{}, err
	}
	proposals, err := s.buildSortedProposals(tx, actor.CompanyID, work)
	return contract.InvoiceProposalList{Items: mapSlice(proposals, convertProposal)}, err
}

// buildSortedProposals groups work into invoices, in the order of their recipients' names.
func (s *Service) buildSortedProposals(tx *gorm.DB, companyID uuid.UUID, work []workLine) ([]proposal, error) {
	proposals, err := s.buildProposals(tx, companyID, groupByInvoice(work))
	sortKeyByName := make(map[string]string, len(proposals))
	for _, proposal := range proposals {
		sortKeyByName[proposal.Parties.Buyer.Name] = textnorm.FoldText(proposal.Parties.Buyer.Name)
	}
	slices.SortStableFunc(proposals, func(a, b proposal) int {
		return cmp.Compare(sortKeyByName[a.Parties.Buyer.Name], sortKeyByName[b.Parties.Buyer.Name])
	})
	return proposals, err
}

// buildProposals returns one proposal for each group. No group may be empty.
func (s *Service) buildProposals(tx *gorm.DB, companyID uuid.UUID, groups [][]workLine) ([]proposal, error) {
	company, err := model.FindCompany(tx, companyID)
	if err != nil {
		return nil, err
	}
	payersByID, err := findRelationsByID(tx, companyID, mapSlice(groups, func(work []workLine) uuid.UUID { return getPayerID(work[0]) }))
	if err != nil {
		return nil, err
	}
	today := calendar.GetToday(s.clock)
	return mapSlice(groups, func(work []workLine) proposal {
		_, payerError := chooseRecipientID(contract.InvoiceInput{}, work)
		draft, draftError := calculateDraft(draftSource{company: company, recipient: payersByID[getPayerID(work[0])], work: work, today: today})
		return proposal{Document: draft.Document, blockingError: cmp.Or(payerError, draftError, checkIssuable(draft.Document))}
	}), nil
}

func groupByInvoice(work []workLine) [][]workLine {
	keyByAssignmentID := map[uuid.UUID]proposalKey{}
	for _, assignmentLines := range collection.GroupBy(work, getAssignmentID) {
		keyByAssignmentID[getAssignmentID(assignmentLines[0])] = buildProposalKey(assignmentLines)
	}
	return collection.GroupBy(work, func(line workLine) proposalKey { return keyByAssignmentID[getAssignmentID(line)] })
}

func buildProposalKey(assignmentLines []workLine) proposalKey {
	first := assignmentLines[0]
	terms, hasCommonTerms := getCommonValue(assignmentLines, func(line workLine) vatTerms {
		return vatTerms{mode: line.VATMode, gAccountPercent: optional.GetOr(line.GAccountPercent, 0)}
	})
	key := proposalKey{payerID: getPayerID(first), month: getWorkMonth(first), vatTerms: terms}
	if first.InvoicePerCustomer {
		key.customerID = first.CustomerRelationID
	}
	if !hasCommonTerms {
		key.mixedAssignmentID = getAssignmentID(first)
	}
	return key
}

func convertProposal(proposal proposal) contract.InvoiceProposal {
	invoice, firstLine := proposal.Invoice, proposal.Lines[0]
	converted := contract.InvoiceProposal{
		RelationID:       invoice.RelationID,
		RelationName:     proposal.Parties.Buyer.Name,
		HasEmail:         proposal.Parties.Buyer.Email != "",
		FirstDate:        firstLine.WorkDate.StartOfMonth(),
		VATMode:          invoice.VATMode,
		GAccountPercent:  invoice.GAccountPercent,
		TotalCents:       invoice.TotalCents,
		AssignmentIds:    listAssignmentIDs(proposal.Document),
		RequiresEInvoice: proposal.Parties.RequiresEInvoice(),
		BlockingFields:   listFieldErrors(proposal.blockingError),
	}
	if optional.GetOr(invoice.CustomerRelationID, invoice.RelationID) != invoice.RelationID {
		converted.CustomerName = &firstLine.CustomerName
	}
	return converted
}
