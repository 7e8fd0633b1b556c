package importer_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/app"
	"zeemplan/server/internal/config"
	"zeemplan/server/internal/contract"
)

const addressHeader = "Naam;Straat;Postcode;Plaats"

type worksheet struct {
	name string
	rows [][]any
}

func buildCSV(lines ...string) []byte { return []byte(strings.Join(lines, "\r\n")) }

func buildWorkbook(t *testing.T, sheets ...worksheet) []byte {
	workbook := excelize.NewFile()
	for _, sheet := range sheets {
		_, err := workbook.NewSheet(sheet.name)
		require.NoError(t, err)
		for index, cells := range sheet.rows {
			require.NoError(t, workbook.SetSheetRow(sheet.name, fmt.Sprintf("A%d", index+1), &cells))
		}
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func openWorkbook(t *testing.T, response testserver.Response) *excelize.File {
	workbook, err := excelize.OpenReader(bytes.NewReader(response.RequireSuccess().Body))
	require.NoError(t, err)
	return workbook
}

func importFile(company testserver.Company, query string, content []byte) contract.ImportJob {
	return testserver.Decode[contract.ImportJob](company.Admin.SendFile(http.MethodPost, "/imports?"+query, "klanten", content))
}

func listRelations(company testserver.Company) []contract.Relation {
	return testserver.Decode[contract.RelationList](company.Admin.Get("/relations")).Items
}

func listObjects(company testserver.Company, owner contract.Relation) []contract.WorkObject {
	return testserver.Decode[contract.ObjectList](company.Admin.Get("/objects?relationId=" + owner.ID.String())).Items
}

func listErrors(job contract.ImportJob) []string {
	var descriptions []string
	for _, rowError := range job.Errors {
		descriptions = append(descriptions, fmt.Sprintf("%d %s %s", rowError.Row, rowError.Field, rowError.Reason))
	}
	return descriptions
}

func TestImport_RestoresNumericPhonesAndPostcodes(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	importFile(company, "", buildWorkbook(t, worksheet{"Klanten", [][]any{
		{"Name", "Street", "Postcode", "City", "Phone", "Country"},
		{"Aalders", "Dijk 1", "1234 ab", "Urk", 612345678},
		{"Baert", "Meir 2", 2000, "Antwerpen", "0470123456", "België"},
	}}))

	relations := listRelations(company)
	assert.Equal(t, []string{"+31612345678", "1234 AB", "+32470123456", "2000"},
		[]string{*relations[0].Phone, relations[0].Postcode, *relations[1].Phone, relations[1].Postcode})
}

func TestImport_ReadsNumbersInTheirStoredFloatForm(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	importFile(company, "", buildWorkbook(t, worksheet{"Klanten", [][]any{
		{"Name", "Street", "Postcode", "City", "Phone", "Price", "G-account (%)"},
		{"Aalders", "Dijk 1", "1234 AB", "Urk", "6.12345678E8", 20, "0.55000000000000004"},
	}}))

	relations := listRelations(company)
	require.Len(t, relations, 1)
	assert.Equal(t, new("+31612345678"), relations[0].Phone)
	assert.Equal(t, new(55), listObjects(company, relations[0])[0].Orders[0].GAccountPercent)
}

func TestImport_RejectsRowsWhoseLastCellIsAnEmptyPostcode(t *testing.T) {
	rows := [][]any{{"Naam", "Straat", "Plaats", "Postcode"}}
	for number := 2; number <= 11; number++ {
		rows = append(rows, []any{fmt.Sprint("Klant ", number), "Dijk 1", "Urk", "8321 AA"})
	}
	rows[3], rows[8] = rows[3][:3], rows[8][:3]

	job := importFile(testserver.Start(t).CreateCompany(), "", buildWorkbook(t, worksheet{"Klanten", rows}))

	assert.Equal(t, []int{10, 8, 2}, []int{job.Rows, job.Created, job.Rejected})
	assert.Equal(t, []string{"4 postcode required", "9 postcode required"}, listErrors(job))
}

func TestImport_PlansFromTodayInTheRhythmOfAPastFirstDate(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	job := importFile(company, "", buildCSV(addressHeader+";Prijs;Interval (weken);Eerste datum;Medewerker", "Aalders;Dijk 1;8321AA;Urk;€ 18,50;4;7-1-2025;daan"))

	assignments := company.Admin.ListAssignments("2026-12-20", "2028-01-20")
	require.Len(t, assignments, job.Contents.VisitCount)
	first := assignments[0]
	assert.Equal(t, []any{"2027-02-02", "Daan Visser", int64(1850)}, []any{first.Date.String(), first.EmployeeName, *first.Lines[0].AmountCents})
}

func TestImport_AppliesTheVATChoiceOnlyWhereARowLeavesItOpen(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	importFile(company, "pricesIncludeVat=true", buildCSV(addressHeader+";Prijs;Inclusief btw", "Aalders;Dijk 1;8321AA;Urk;20;", "Bakker;Dijk 2;8321AA;Urk;20;nee"))

	relations := listRelations(company)
	assert.True(t, listObjects(company, relations[0])[0].Orders[0].PriceIncludesVAT)
	assert.False(t, listObjects(company, relations[1])[0].Orders[0].PriceIncludesVAT)
}

func TestImport_PreviewReportsWhatItAssumesAndWritesNothing(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	job := importFile(company, "dryRun=true", buildCSV(addressHeader+";Prijs;Weken;Datum;Medewerker;Categorie;Ladder",
		"Aalders;Dijk 1;8321AA;Urk;20;4;;;Zonnepanelen;ja", "Bakker;Dijk 2;8321AA;Urk;;4;2-2-2027;Kees", "Claes;Dijk 3;8321AA;Urk;20;;2-2-2026"))

	assert.Equal(t, []string{"Ladder"}, job.Contents.UnrecognizedColumns)
	assert.Equal(t, []contract.ImportNotice{
		{Code: "noFirstDate", Count: 1, Examples: []string{"Aalders"}}, {Code: "noPrice", Count: 1, Examples: []string{"Bakker"}},
		{Code: "pastDate", Count: 1, Examples: []string{"Claes"}}, {Code: "unknownEmployee", Count: 1, Examples: []string{"Kees"}},
		{Code: "newCategory", Count: 1, Examples: []string{"Zonnepanelen"}},
	}, job.Contents.Notices)
	assert.Empty(t, listRelations(company))
	assert.Empty(t, testserver.Decode[contract.ImportList](company.Admin.Get("/imports")).Items)
}

func TestImport_SaysThatItReadsTheDayFirstUnlessAnotherDateProvesIt(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	for secondDate, expectedNotices := range map[string][]contract.ImportNotice{
		"02/02/2027": {{Code: "dayFirst", Count: 1, Examples: []string{"04/02/2027"}}},
		"23/02/2027": {},
	} {
		job := importFile(company, "dryRun=true", buildCSV(addressHeader+";Prijs;Datum", "A;Dijk 1;8321AA;Urk;20;04/02/2027", "B;Dijk 2;8321AA;Urk;20;"+secondDate))

		assert.Equal(t, expectedNotices, job.Contents.Notices, secondDate)
	}
}

func TestImport_NamesTheMatchOfADuplicateWithItsStreet(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	company.CreateRelation(nil)

	job := importFile(company, "language=en", buildCSV(addressHeader, "FAM.MULDER;Dijk 1;8011ab;Zwolle", "Aalders;Dijk 2;8321AA;Urk", " aalders ;Dijk 3;8321 aa;Urk"))

	assert.Equal(t, []string{"Already in Zeemplan: Fam. Mulder, Kerkstraat 5.", "Same name and postcode as row 3: Dijk 2."},
		[]string{job.Errors[0].Message, job.Errors[1].Message})
}

func TestImport_CreatesEachRowOnceWhenRunConcurrently(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	lines := []string{addressHeader}
	for index := range 80 {
		lines = append(lines, fmt.Sprintf("Klant %d;Dijk 1;8321AA;Urk", index))
	}

	createdCounts := make([]int, 4)
	var group sync.WaitGroup
	for index := range createdCounts {
		group.Go(func() { createdCounts[index] = importFile(company, "", buildCSV(lines...)).Created })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{80, 0, 0, 0}, createdCounts)
	assert.Len(t, listRelations(company), 80)
}

func TestImport_LeavesNothingBehindWhenALateStatementFails(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	require.NoError(t, server.Database.WithContext(t.Context()).Exec("ALTER TABLE import_jobs ADD CHECK (false)").Error)

	company.Admin.SendFile(http.MethodPost, "/imports", "klanten.csv", buildCSV(addressHeader, "Aalders;Dijk 1;8321AA;Urk")).
		RequireError(http.StatusInternalServerError, "internal_error")

	assert.Empty(t, listRelations(company))
}

func TestImport_LinksACustomerToAClientOnALaterRow(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	job := importFile(company, "", buildCSV(addressHeader+";Soort;Opdrachtgever",
		"Aalders;Dijk 1;8321AA;Urk;;beheer bv", "Beheer BV;Haven 2;8321AB;Urk;Opdrachtgever", "Claes;Dijk 3;8321AA;Urk;;Elders BV"))

	assert.Equal(t, "Beheer BV", *listRelations(company)[0].ParentClientName)
	assert.Equal(t, []string{"4 payingClient unknown_client"}, listErrors(job))
}

func buildWorkbookWithAddition(t *testing.T, price string) []byte {
	return buildWorkbook(t,
		worksheet{"Relaties", [][]any{{"Naam", "Straat", "Postcode", "Plaats", "Prijs", "Datum"}, {"Aalders", "Dijk 1", "8321AA", "Urk", 18.5, 46420}}},
		worksheet{"Extra", [][]any{{"Naam", "Postcode", "Omschrijving", "Prijs", "Datum"}, {"Aalders", "8321 AA", "Dakgoot", price, "2-2-2027"}}})
}

func TestImport_LinksACustomerToAClientThousandsOfRowsLater(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	lines := []string{addressHeader + ";Soort;Opdrachtgever"}
	for index := range 2000 {
		lines = append(lines, fmt.Sprintf("Klant %d;Dijk 1;8321AA;Urk;klant;Beheer", index))
	}

	job := importFile(company, "", buildCSV(append(lines, "Beheer;Dijk 2;8321AA;Urk;opdrachtgever;")...))

	assert.Equal(t, 2001, job.Created)
	assert.Equal(t, new("Beheer"), listRelations(company)[1].ParentClientName)
}

func TestImport_JoinsOrdersWithTheSameScheduleInOneVisit(t *testing.T) {
	company := testserver.Start(t).CreateCompany()

	importFile(company, "", buildWorkbookWithAddition(t, "40"))

	assignments := company.Admin.ListAssignments("2027-02-02", "2027-02-02")
	require.Len(t, assignments, 1)
	assert.Len(t, assignments[0].Lines, 2)
}

func TestRejectedRows_ImportOnceCorrected(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	job := importFile(company, "", buildWorkbookWithAddition(t, "veertig"))
	require.Equal(t, []string{"2 name related_row_rejected", "2 price invalid_amount"}, listErrors(job))
	workbook := openWorkbook(t, company.Admin.Get("/imports/"+job.ID.String()+"/rejected-rows"))
	message, err := workbook.GetCellValue("Extra", "A2")
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStr("Extra", "F2", "40"))
	corrected, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	secondJob := importFile(company, "", corrected.Bytes())

	assert.Equal(t, job.Errors[1].Message, message)
	assert.Equal(t, []int{1, 2, 0}, []int{secondJob.Created, secondJob.Contents.OrderCount, len(secondJob.Contents.UnrecognizedColumns)})
}

func TestListImports_GivesTheLatestFirst(t *testing.T) {
	company := testserver.Start(t).CreateCompany()
	for range 2 {
		importFile(company, "", buildCSV(addressHeader, "Aalders;Dijk 1;8321AA;Urk"))
	}

	jobs := testserver.Decode[contract.ImportList](company.Admin.Get("/imports")).Items

	assert.Equal(t, []int{0, 1}, []int{jobs[0].Created, jobs[1].Created})
}

func TestRequestHelp_MailsTheFileToSupportOnce(t *testing.T) {
	server := testserver.Start(t)
	company := server.CreateCompany()
	for range 2 {
		company.Admin.SendFile(http.MethodPost, "/imports/help", "klanten.xls", []byte("any content")).RequireSuccess()
	}

	messages := server.DeliverMessages()

	require.Len(t, messages, 1)
	assert.Equal(t, "support@zeemplan.example", messages[0].To)
	assert.Contains(t, messages[0].Body, company.Seed.Admin.Email)
}

func TestRequestHelp_IsRefusedWithoutASupportAddress(t *testing.T) {
	server := testserver.StartConfigured(t, func(settings *config.Config, _ *app.Dependencies) { settings.SupportEmail = "" })

	server.CreateCompany().Admin.SendFile(http.MethodPost, "/imports/help", "klanten.xls", []byte("any content")).
		RequireError(http.StatusConflict, "support_not_configured")
}
