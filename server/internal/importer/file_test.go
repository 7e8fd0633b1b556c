package importer

import (
	"archive/zip"
	"bytes"
	"errors"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/model"
)

const testHeader = "Naam;Straat;Postcode;Plaats"

var testParser = rowParser{actor: model.Actor{Country: contract.CountryNL}, today: calendar.MustParse("2027-01-08")}

func parseFile(content string, charset contract.Charset) ([]*parsedRow, error) {
	sheets, err := readSheets([]byte(content), charset)
	if err != nil {
		return nil, err
	}
	tables, _, err := findTables(sheets)
	return testParser.parseTables(tables), err
}

func mustParseFile(t *testing.T, content string) []*parsedRow {
	rows, err := parseFile(content, contract.CharsetUTF8)
	require.NoError(t, err, content)
	return rows
}

func getErrorCode(content string) string {
	_, err := parseFile(content, contract.CharsetUTF8)
	if fileError, ok := errors.AsType[*apperror.Error](err); ok {
		return fileError.Code
	}
	return ""
}

// buildArchive returns a zip file with one entry: chunk, repeatCount times.
func buildArchive(t *testing.T, name, chunk string, repeatCount int) string {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create(name)
	require.NoError(t, err)
	chunkBytes := []byte(chunk)
	for range repeatCount {
		_, err = entry.Write(chunkBytes)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return content.String()
}

func TestParseFile_ReadsTheSameRelationFromEachSpelling(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Naam\tStraat\tPostcode\tPlaats\nCafé Zon\tDijk 1\t8321 AA\tUrk")
	require.NoError(t, err)

	for name, content := range map[string]string{
		"commas and English":  "city, NAME, Postal code, Address\nUrk, \"Café Zon\", 8321aa, Dijk 1",
		"title and BOM":       "\ufeffKlanten, wijk Noord;;\n\n" + testHeader + "\n;;;\nCafé Zon;Dijk 1;8321 AA;Urk\n;;;",
		"UTF-16 with tabs":    utf16Text,
		"carriage returns":    testHeader + "\rCafé Zon;Dijk 1;8321 AA;Urk\r",
		"pasted text":         testHeader + "\n\u200bCafe\u0301\u00a0 Zon ;Dijk 1;8321\u00a0AA;Urk",
		"house number column": "Nr;Naam;Straat;Nr.;Postcode;Gemeente;E-mail\n7;Café Zon;Dijk;1;8321 AA;Urk;n.v.t.",
		"totals":              testHeader + ";Prijs\nCafé Zon;Dijk 1;8321 AA;Urk;20\nTotaal:;;;;20",
		"repeated header":     testHeader + "\n" + testHeader + "\nCafé Zon;Dijk 1;8321 AA;Urk",
	} {
		rows := mustParseFile(t, content)

		require.Len(t, rows, 1, name)
		parsed := rows[0].relation
		assert.Empty(t, rows[0].errors, name)
		assert.Equal(t, []string{"Café Zon", "Dijk 1", "8321 AA", "Urk"}, []string{parsed.Name, parsed.Street, parsed.Postcode, parsed.City}, name)
	}
}

func TestParseFile_DecodesWindows1252OnRequest(t *testing.T) {
	rows, err := parseFile(testHeader+"\nZo\xeb;Dijk 1;8321AA;Urk", contract.CharsetWindows1252)

	require.NoError(t, err)
	assert.Equal(t, "Zoë", rows[0].relation.Name)
}

func TestParseFile_NumbersRowsAsASpreadsheetDoes(t *testing.T) {
	rows := mustParseFile(t, "sep=;\nTitel\n\n"+testHeader+";Notities\nA;Dijk 1;8321AA;Urk;\"twee\n\nregels\"\n\nB;Dijk 2;8321AA;Urk")

	assert.Equal(t, []int{4, 6}, []int{rows[0].row.number, rows[1].row.number})
}

func TestParseFile_NamesTheCauseOfAnUnusableFile(t *testing.T) {
	encryptedPackage := strings.Join(strings.Split("EncryptedPackage", ""), "\x00") + "\x00"

	for content, expectedCode := range map[string]string{
		"":                                             "no_header",
		"Aalders;Dijk 1;8321AA;Urk":                    "no_header",
		testHeader:                                     "no_rows",
		"Naam;Straat;Plaats\nA;Dijk 1;Urk":             "missing_columns",
		testHeader + "\nZo\xeb;Dijk;8321AA;Urk":        "invalid_encoding",
		testHeader + "\n\"A;Dijk 1\nB;Dijk 2":          "unclosed_quote",
		"%PDF-1.7":                                     "pdf_file",
		string(oleSignature):                           "legacy_xls",
		string(oleSignature) + encryptedPackage:        "password_protected",
		"PK\x03\x04 truncated":                         "unsupported_file",
		buildArchive(t, "content.xml", "<office/>", 1): "unsupported_file",
	} {
		assert.Equal(t, expectedCode, getErrorCode(content), "%q", content)
	}
}

// This test does not run in parallel, so the allocations that it measures are its own.
func TestParseFile_RefusesAFilePastALimitWithoutUnpackingIt(t *testing.T) {
	const maxAllocatedByteCount = 100 << 20
	for name, testCase := range map[string]struct{ content, expectedCode string }{
		"file size":     {strings.Repeat("a", MaxFileByteCount+1), "import_too_large"},
		"unpacked size": {buildArchive(t, "xl/worksheets/sheet1.xml", strings.Repeat(" ", 1<<20), 101), "import_too_large"},
		"XLSX rows":     {buildArchive(t, "xl/worksheets/sheet1.xml", "<row><c><v>1</v></c></row>", 100_000), "too_many_rows"},
		"CSV rows":      {testHeader + strings.Repeat("\nA;B;C;D", maxRowCount+1), "too_many_rows"},
		"CSV columns":   {testHeader + "\n" + strings.Repeat(";", 9<<20), "too_many_columns"},
	} {
		var before, after runtime.MemStats
		runtime.ReadMemStats(&before)

		code := getErrorCode(testCase.content)

		runtime.ReadMemStats(&after)
		assert.Equal(t, testCase.expectedCode, code, name)
		assert.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(maxAllocatedByteCount), name)
	}
}

func TestColumnDefinitions_ShareNoHeader(t *testing.T) {
	for _, definition := range columnDefinitions {
		for header := range strings.SplitSeq(strings.TrimSuffix(definition.header.dutch+","+definition.header.english+","+definition.aliases, ","), ",") {
			assert.Equal(t, definition.column, columnByHeader[foldKeyword(header)], header)
		}
	}
}
