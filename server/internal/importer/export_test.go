package importer_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/contract"
)

func createVariedRound(company testserver.Company) {
	client := company.CreateRelation(testserver.JSON{"name": "Beheer", "kind": "client", "invoicePerCustomer": true, "vatNumber": "NL002455799B11"})
	company.CreateRelation(testserver.JSON{"name": "Beheer", "kind": "client", "postcode": "2000", "country": "BE"})
	category := testserver.Decode[contract.Category](company.Admin.Post("/categories", testserver.JSON{"name": "Zonnepanelen"}))
	customer := company.CreateCustomer(
		testserver.JSON{"parentClientId": client.ID, "phone": "0612345678", "contactPerson": "Zoë", "announceSms": true, "leadDays": 5, "paysOnSite": true},
		testserver.JSON{"priceIncludesVat": true, "amountCents": 125000, "vatRate": 9, "categoryId": category.ID})
	secondOrder := company.CreateOrder(customer.Object.ID, testserver.JSON{"vatMode": "reverseCharge", "gAccountPercent": 30})
	company.CreateOrder(customer.Object.ID, testserver.JSON{"description": "Ongepland"})
	company.Admin.Post("/objects", testserver.JSON{"relationId": customer.Relation.ID, "label": "Schuur", "notes": "Code 1408\nHond"}).RequireSuccess()
	for _, rule := range []testserver.JSON{
		{"recurrence": "week", "interval": 4, "weekday": 2, "startDate": "2026-11-01", "note": "Ladder", "orderIds": []uuid.UUID{customer.Order.ID, secondOrder.ID}},
		{"recurrence": "weekNumbers", "weekNumbers": []int{10, 20}, "weekday": 3},
		{"recurrence": "day", "interval": 3, "excludedWeekdays": []int{6, 7}, "endDate": "2027-02-01", "minutes": 45},
		{"recurrence": "month", "interval": 2, "startDate": "2027-03-30"},
		{"startDate": "2027-05-06"},
	} {
		company.CreateSeries(customer, rule)
	}
	// A namesake in the same postcode, which an import would otherwise reject as a duplicate.
	namesake := company.CreateCustomer(testserver.JSON{"street": "Kerkstraat 9"}, nil)
	company.CreateSeries(namesake, testserver.JSON{"recurrence": "week"})
	company.Admin.Patch("/relations/"+namesake.Relation.ID.String(), testserver.JSON{"active": false}).RequireSuccess()
}

func describeFutureWork(company testserver.Company) []string {
	var descriptions []string
	for _, assignment := range company.Admin.ListAssignments(testserver.DefaultToday, "2028-02-01") {
		description := fmt.Sprint(assignment.Date, assignment.RelationName, assignment.Address, assignment.EmployeeName, assignment.Minutes)
		for _, line := range assignment.Lines {
			description += fmt.Sprint(line.Description, *line.NetCents)
		}
		descriptions = append(descriptions, description)
	}
	slices.Sort(descriptions)
	return descriptions
}

// describeStoredRound returns the relations, objects and orders without their ids.
func describeStoredRound(t *testing.T, server *testserver.Server, company testserver.Company) []string {
	var descriptions []string
	require.NoError(t, server.Database.WithContext(t.Context()).Raw(`
		SELECT concat(to_jsonb(relations) - '{id,company_id,parent_client_id}'::text[], clients.search_text,
			to_jsonb(objects) - '{id,company_id,relation_id}'::text[],
			to_jsonb(orders) - '{id,company_id,object_id,category_id}'::text[], categories.name)
		FROM relations
		LEFT JOIN relations clients ON clients.id = relations.parent_client_id
		LEFT JOIN objects ON objects.relation_id = relations.id
		LEFT JOIN orders ON orders.object_id = objects.id
		LEFT JOIN categories ON categories.id = orders.category_id
		WHERE relations.company_id = ? ORDER BY 1`, company.Seed.ID).Scan(&descriptions).Error)
	return descriptions
}

func TestExport_ImportsIntoAnEmptyCompanyWithoutLoss(t *testing.T) {
	server := testserver.Start(t)
	source := server.CreateCompany()
	createVariedRound(source)

	for _, language := range []string{"nl", "en"} {
		target := server.CreateCompany()

		job := importFile(target, "", source.Admin.Get("/imports/export?language="+language).RequireSuccess().Body)

		assert.Empty(t, job.Errors, language)
		assert.Empty(t, job.Contents.UnrecognizedColumns, language)
		assert.Equal(t, describeStoredRound(t, server, source), describeStoredRound(t, server, target), language)
		assert.Equal(t, describeFutureWork(source), describeFutureWork(target), language)
	}
}

func TestExport_WritesAFormulaAsText(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateRelation(testserver.JSON{"name": "=SUM(A1)"})

	workbook := openWorkbook(t, company.Admin.Get("/imports/export"))

	value, _ := workbook.GetCellValue("Relaties", "A2")
	formula, _ := workbook.GetCellFormula("Relaties", "A2")
	cellType, _ := workbook.GetCellType("Relaties", "A2")
	assert.Equal(t, []any{"=SUM(A1)", "", excelize.CellTypeInlineString}, []any{value, formula, cellType})
}

func TestTemplate_HasTextColumnsThatTheGuideExplains(t *testing.T) {
	workbook := openWorkbook(t, testserver.Start(t).CreateCompany().Admin.Get("/imports/template?language=en"))

	rows, err := workbook.GetRows("Relations")
	require.NoError(t, err)
	guideColumns, err := workbook.GetCols("Guide")
	require.NoError(t, err)
	styleID, err := workbook.GetColStyle("Relations", "G")
	require.NoError(t, err)
	style, err := workbook.GetStyle(styleID)
	require.NoError(t, err)

	assert.Subset(t, guideColumns[0], rows[0])
	assert.Equal(t, 49, style.NumFmt, "49 is the text format")
}
