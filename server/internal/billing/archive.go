package billing

import (
	"archive/zip"
	"context"
	"errors"
	"io"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/ubl"
)

// documentChunkSize is the number of invoices whose files are in memory at once.
const documentChunkSize = 100

var missingUBLNotes = map[contract.Language]struct{ fileName, introduction string }{
	contract.LanguageNL: {"zonder-ubl.txt", "Van deze zakelijke facturen kon geen UBL-bestand worden gemaakt. Kies bij de factuur ‘UBL exporteren’ om te zien waarom."},
	contract.LanguageEN: {"without-ubl.txt", "No UBL file could be made for these business invoices. Choose ‘Export UBL’ on the invoice to see why."},
}

// Archive is a ZIP file of issued invoices that has not been written yet.
type Archive struct {
	tx         *gorm.DB
	language   contract.Language
	invoiceIDs []uuid.UUID
}

// PrepareArchive selects the invoices and credits dated from through to. Write it before ctx ends.
func (s *Service) PrepareArchive(ctx context.Context, actor model.Actor, from, to calendar.Date) (Archive, error) {
	if err := planning.CheckDateRange("to", from, to); err != nil {
		return Archive{}, err
	}
	tx := s.db.WithContext(ctx)
	company, err := model.FindCompany(tx, actor.CompanyID)
	if err != nil {
		return Archive{}, err
	}
	archive := Archive{tx: tx, language: company.Language}
	err = tx.Model(&model.Invoice{}).Where("company_id = ? AND status <> 'draft' AND date BETWEEN ? AND ?", company.ID, from, to).
		Order("number").Pluck("id", &archive.invoiceIDs).Error
	return archive, err
}

// Write streams every PDF, the UBL file of each invoice to a business, and a note that lists the
// business invoices without one.
func (a Archive) Write(output io.Writer) error {
	writer := zip.NewWriter(output)
	var refusedNumbers []string
	for ids := range slices.Chunk(a.invoiceIDs, documentChunkSize) {
		documents, err := a.findDocuments(ids)
		if err != nil {
			return err
		}
		for _, document := range documents {
			err := writeInvoiceFiles(writer, document)
			if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
				refusedNumbers = append(refusedNumbers, *document.Invoice.Number)
			} else if err != nil {
				return err
			}
		}
	}
	if len(refusedNumbers) > 0 {
		note := missingUBLNotes[a.language]
		text := note.introduction + "\r\n\r\n" + strings.Join(refusedNumbers, "\r\n") + "\r\n"
		if err := writeZipEntry(writer, zip.FileHeader{Name: note.fileName, Modified: a.tx.NowFunc()}, []byte(text)); err != nil {
			return err
		}
	}
	return writer.Close()
}

func (a Archive) findDocuments(ids database.UUIDArray) ([]ubl.Document, error) {
	invoices, err := database.FindAll[model.Invoice](a.tx.Where("id = ANY(?)", ids).Order("number"))
	if err != nil {
		return nil, err
	}
	return findUBLDocuments(a.tx, invoices)
}

func writeInvoiceFiles(writer *zip.Writer, document ubl.Document) error {
	number, date := *document.Invoice.Number, document.Invoice.Date.Time()
	// A PDF's streams are already compressed.
	if err := writeZipEntry(writer, zip.FileHeader{Name: number + ".pdf", Method: zip.Store, Modified: date}, document.PDF); err != nil {
		return err
	}
	if buyer := document.Parties.Buyer; buyer.VATNumber == "" && buyer.CocNumber == "" {
		return nil
	}
	content, err := ubl.RenderInvoice(document)
	if err != nil {
		return err
	}
	return writeZipEntry(writer, zip.FileHeader{Name: number + ".xml", Method: zip.Deflate, Modified: date}, content)
}

func writeZipEntry(writer *zip.Writer, header zip.FileHeader, content []byte) error {
	entry, err := writer.CreateHeader(&header)
	if err != nil {
		return err
	}
	_, err = entry.Write(content)
	return err
}
