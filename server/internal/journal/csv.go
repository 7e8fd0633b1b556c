package journal

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"zeemplan/server/internal/contract"
)

// Excel reads a file as UTF-8 only when it starts with a byte-order mark.
const byteOrderMark = "\uFEFF"

type labels struct {
	header       []string
	descriptions map[entryKind]string
}

var labelsByLanguage = map[contract.Language]labels{
	contract.LanguageNL: {
		header: []string{"Dagboek", "Boekstuk", "Datum", "Grootboek", "Debet", "Credit", "Omschrijving", "Relatiecode", "Relatie", "Factuurnummer", "Btw-code"},
		descriptions: map[entryKind]string{
			invoiceKind: "Factuur", creditKind: "Creditfactuur", paymentKind: "Betaling", refundKind: "Terugbetaling", offsetKind: "Verrekening",
		},
	},
	contract.LanguageEN: {
		header: []string{"Journal", "Entry", "Date", "Ledger", "Debit", "Credit", "Description", "Relation code", "Relation", "Invoice number", "VAT code"},
		descriptions: map[entryKind]string{
			invoiceKind: "Invoice", creditKind: "Credit invoice", paymentKind: "Payment", refundKind: "Refund", offsetKind: "Offset",
		},
	},
}

// encodeCSV writes one row per posting, with the semicolons and decimal commas of Dutch Excel.
func encodeCSV(entries []entry, labels labels) ([]byte, error) {
	output := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(output)
	writer.Comma, writer.UseCRLF = ';', true
	if err := writer.Write(labels.header); err != nil {
		return nil, err
	}
	for index, entry := range entries {
		number, date, description := strconv.Itoa(index+1), entry.Date.FormatNumeric(), labels.descriptions[entry.kind]+" "+entry.InvoiceNumber
		relationCode, relationName, invoiceNumber := buildRelationCode(entry.RelationID), escapeCell(entry.RelationName), escapeCell(entry.InvoiceNumber)
		for _, posting := range entry.postings {
			err := writer.Write([]string{
				entry.journal, number, date, posting.ledgerCode, formatAmount(max(posting.amountCents, 0)), formatAmount(max(-posting.amountCents, 0)),
				description, relationCode, relationName, invoiceNumber, posting.vatCode,
			})
			if err != nil {
				return nil, err
			}
		}
	}
	writer.Flush()
	return output.Bytes(), writer.Error()
}

func formatAmount(cents int64) string {
	return strconv.FormatInt(cents/100, 10) + "," + strconv.FormatInt(cents/10%10, 10) + strconv.FormatInt(cents%10, 10)
}

// buildRelationCode returns a stable code from the random end of id. The letter keeps Excel from
// reading it as a number.
func buildRelationCode(id uuid.UUID) string { return fmt.Sprintf("R%X", id[11:]) }

// escapeCell puts text on one line and keeps a spreadsheet from running it as a formula.
func escapeCell(text string) string {
	text = strings.Join(strings.Fields(text), " ")
	if strings.IndexAny(text, "=+-@") == 0 {
		return "'" + text
	}
	return text
}
