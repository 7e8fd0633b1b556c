package billing

import (
	"archive/zip"
	"bufio"
	"context"
	"errors"
	"io"
	"maps"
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

const archiveBufferByteCount = 256 << 10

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

// archiveEntry is one invoice of an Archive.
type archiveEntry struct {
	ID     uuid.UUID
	Number string
	Date   calendar.Date
	PDF    []byte
	// IsBusiness counts the relation's current identifiers too, as buildUBLDocument does.
	IsBusiness bool
	// ublDocument is set for a business.
	ublDocument *ubl.Document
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
	buffer := bufio.NewWriterSize(output, archiveBufferByteCount)
	writer := zip.NewWriter(buffer)
	var refusedNumbers []string
	for ids := range slices.Chunk(a.invoiceIDs, documentChunkSize) {
		entries, err := a.findEntries(ids)
		if err != nil {
			return err
		}
		for _, entry := range entries {
			err := writeInvoiceFiles(writer, entry)
			if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
				refusedNumbers = append(refusedNumbers, entry.Number)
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
	return errors.Join(writer.Close(), buffer.Flush())
}

func (a Archive) findEntries(ids database.UUIDArray) ([]archiveEntry, error) {
	entries, err := database.FindAll[archiveEntry](a.tx.Table("invoices").
		Select(`invoices.id, number, date, pdf,
			concat(parties #>> '{buyer,vatNumber}', parties #>> '{buyer,cocNumber}', vat_number, coc_number) <> '' AS is_business`).
		Joins("JOIN invoice_documents ON invoice_id = invoices.id").
		Joins("JOIN relations ON relations.company_id = invoices.company_id AND relations.id = invoices.relation_id").
		Where("invoices.id = ANY(?)", ids).Order("number"))
	if err != nil {
		return nil, err
	}
	businessEntriesByID := map[uuid.UUID]*archiveEntry{}
	for index, entry := range entries {
		if entry.IsBusiness {
			businessEntriesByID[entry.ID] = &entries[index]
		}
	}
	if len(businessEntriesByID) == 0 {
		return entries, nil
	}
	invoices, err := database.FindAll[model.Invoice](a.tx.Where("id = ANY(?)", database.UUIDArray(slices.Collect(maps.Keys(businessEntriesByID)))))
	if err != nil {
		return nil, err
	}
	documents, err := findUBLDocuments(a.tx, invoices)
	for _, document := range documents {
		businessEntriesByID[document.Invoice.ID].ublDocument = &document
	}
	return entries, err
}

func writeInvoiceFiles(writer *zip.Writer, entry archiveEntry) error {
	// A PDF's streams are already compressed.
	if err := writeZipEntry(writer, zip.FileHeader{Name: entry.Number + ".pdf", Method: zip.Store, Modified: entry.Date.Time()}, entry.PDF); err != nil {
		return err
	}
	if entry.ublDocument == nil {
		return nil
	}
	content, err := ubl.RenderInvoice(*entry.ublDocument)
	if err != nil {
		return err
	}
	return writeZipEntry(writer, zip.FileHeader{Name: entry.Number + ".xml", Method: zip.Deflate, Modified: entry.Date.Time()}, content)
}

func writeZipEntry(writer *zip.Writer, header zip.FileHeader, content []byte) error {
	entry, err := writer.CreateHeader(&header)
	if err != nil {
		return err
	}
	_, err = entry.Write(content)
	return err
}
