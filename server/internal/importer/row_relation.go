package importer

import (
	"cmp"
	"runtime"
	"slices"
	"strings"
	"unicode"

	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/optional"
	"zeemplan/server/internal/prefetch"
	"zeemplan/server/internal/relation"
	"zeemplan/server/internal/textnorm"
)

const (
	maxLeadDays            = 14
	enterpriseNumberLength = 10
)

// rowParser turns rows into entities. It needs no database.
type rowParser struct {
	actor            model.Actor
	today            calendar.Date
	pricesIncludeVAT bool
}

// parsedRow is a data row with what it describes. It is rejected when it has errors.
type parsedRow struct {
	rowReader
	// duplicateKey is the same for rows and relations with the same name and postcode.
	duplicateKey string
	linkCode     string
	// relation is nil on the additions sheet.
	relation     *model.Relation
	payingClient string
	work         work
}

func (r *parsedRow) isRejected() bool { return len(r.errors) > 0 }

// parseTables parses on every core, because checking phone numbers dominates an import's CPU time.
func (p rowParser) parseTables(tables []*table) []*parsedRow {
	var rows []*parsedRow
	for _, source := range tables {
		for _, data := range source.rows {
			rows = append(rows, &parsedRow{rowReader: rowReader{table: source, row: data}})
		}
	}
	coreCount := runtime.GOMAXPROCS(0)
	return slices.Concat(slices.Collect(prefetch.Map(slices.Chunk(rows, len(rows)/coreCount+1), coreCount, p.parseChunk))...)
}

func (p rowParser) parseChunk(rows []*parsedRow) []*parsedRow {
	for _, parsed := range rows {
		p.parseRow(parsed)
	}
	return rows
}

func (p rowParser) parseRow(r *parsedRow) {
	// An unquoted delimiter, as in 18,50 between commas, shifts every later cell.
	if extraCells := r.row.cells[min(len(r.row.cells), len(r.table.header)):]; r.table.isCSV() && strings.TrimSpace(strings.Join(extraCells, "")) != "" {
		r.addErrorAbout(columnName, reasonTooManyCells, "")
		return
	}
	for _, required := range requiredColumns {
		if r.table.hasColumn(required) && r.getText(required) == "" {
			r.addError(required, reasonRequired)
		}
	}
	name := r.checkText(columnName, textnorm.CollapseSpace(r.getText(columnFirstName)+" "+r.getText(columnNameInfix)+" "+r.getText(columnName)))
	postcode := trimZeroFraction(r.readText(columnPostcode))
	r.duplicateKey = buildDuplicateKey(name, postcode)
	r.linkCode = foldName(r.readText(columnLinkCode))
	if r.table.listsRelations() {
		r.relation = p.readRelation(&r.rowReader, name, postcode)
		r.payingClient = r.readText(columnPayingClient)
		if r.payingClient != "" && r.relation.Kind == contract.RelationKindClient {
			r.addError(columnPayingClient, reasonNotACustomer)
		}
	}
	r.work = p.readWork(&r.rowReader)
}

func (p rowParser) readRelation(r *rowReader, name, postcode string) *model.Relation {
	result := relation.NewRelation(p.actor)
	result.Name, result.Postcode = name, postcode
	result.Street = readStreet(r)
	result.City = r.readText(columnCity)
	result.Country = optional.GetOr(readValue(r, columnCountry, parseCountry), result.Country)
	result.Kind = optional.GetOr(readValue(r, columnKind, parseKind), result.Kind)
	result.ContactPerson = new(r.readText(columnContactPerson))
	result.Email = new(r.readText(columnEmail))
	result.Phone = new(readPhone(r))
	result.VATNumber = new(r.readText(columnVATNumber))
	result.CocNumber = new(readChamberNumber(r, result.Country))
	result.LeadDays = readValue(r, columnLeadDays, newIntegerParser(1, maxLeadDays))
	result.AnnounceEmail = optional.GetOr(readValue(r, columnAnnounceEmail, parseBoolean), result.AnnounceEmail)
	result.AnnounceSMS = optional.GetOr(readValue(r, columnAnnounceSMS, parseBoolean), result.AnnounceSMS)
	result.PaysOnSite = optional.GetOr(readValue(r, columnPaysOnSite, parseBoolean), result.PaysOnSite)
	result.InvoicePerCustomer = optional.GetOr(readValue(r, columnInvoicePerCustomer, parseBoolean), result.InvoicePerCustomer)
	result.Active = optional.GetOr(readValue(r, columnActive, parseBoolean), result.Active)
	r.addFieldErrors(relation.NormalizeRelation(&result))
	return &result
}

func readStreet(r *rowReader) string {
	street, houseNumber := r.getText(columnStreet), trimZeroFraction(r.getText(columnHouseNumber))
	suffix := trimZeroFraction(strings.TrimPrefix(r.getText(columnHouseNumberSuffix), "-"))
	if suffix != "" {
		suffix = "-" + suffix
	}
	street = strings.TrimSuffix(street, suffix)
	if houseNumber != "" && !strings.HasSuffix(street, " "+houseNumber) {
		street += " " + houseNumber
	}
	return r.checkText(columnStreet, street+suffix)
}

// readChamberNumber restores the leading zero that a numeric cell drops from a Belgian enterprise
// number, whose checksum then confirms it.
func readChamberNumber(r *rowReader, country string) string {
	number := trimZeroFraction(r.readText(columnCocNumber))
	if strings.EqualFold(country, "BE") && len(number) == enterpriseNumberLength-1 {
		return "0" + number
	}
	return number
}

// readPhone prefers the mobile number, which can receive an SMS. It refuses letters, because
// Excel's 3,16E+10 has lost its digits and would still parse as a number.
func readPhone(r *rowReader) string {
	phone := trimZeroFraction(cmp.Or(r.readText(columnMobile), r.readText(columnPhone)))
	if strings.ContainsFunc(phone, unicode.IsLetter) {
		r.addErrorAbout(columnPhone, reasonInvalidPhone, textnorm.TruncateText(phone, maxQuotedLength))
	}
	return phone
}

// foldName returns a name without case, accents and spacing.
func foldName(name string) string { return strings.ReplaceAll(textnorm.FoldText(name), " ", "") }

func buildDuplicateKey(name, postcode string) string {
	return foldName(name) + "\x00" + foldKeyword(postcode)
}
