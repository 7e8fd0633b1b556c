package billing

import (
	"bufio"
	"context"
	"errors"
	"io"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/klauspost/compress/zip"
	"gorm.io/gorm"

	"zeemplan/server/internal/apperror"
	"zeemplan/server/internal/calendar"
	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/database"
	"zeemplan/server/internal/model"
	"zeemplan/server/internal/planning"
	"zeemplan/server/internal/prefetch"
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

// archiveChunk is the result of reading consecutive invoices of an Archive.
type archiveChunk struct {
	sources []documentSource
	// ublDocuments has an entry for each invoice to a business.
	ublDocuments map[uuid.UUID]*ubl.Document
	err          error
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
	for chunk := range prefetch.Iterate(a.readChunks, 0) {
		if chunk.err != nil {
			return chunk.err
		}
		for _, source := range chunk.sources {
			err := writeInvoiceFiles(writer, source, chunk.ublDocuments[source.InvoiceID])
			if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
				refusedNumbers = append(refusedNumbers, source.Number)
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

func (a Archive) readChunks(yield func(archiveChunk) bool) {
	for ids := range slices.Chunk(a.invoiceIDs, documentChunkSize) {
		var chunk archiveChunk
		chunk.sources, chunk.err = database.ScanAll[documentSource](selectDocumentSources(a.tx).Where("invoices.id = ANY(?)", database.UUIDArray(ids)).Order("invoices.number"))
		if chunk.err == nil {
			chunk.ublDocuments, chunk.err = findBusinessDocuments(a.tx, chunk.sources)
		}
		if !yield(chunk) {
			return
		}
	}
}

// findBusinessDocuments returns the UBL document of each source that is for a business, by invoice id.
func findBusinessDocuments(tx *gorm.DB, sources []documentSource) (map[uuid.UUID]*ubl.Document, error) {
	documents, sourceByID := map[uuid.UUID]*ubl.Document{}, map[uuid.UUID]documentSource{}
	for _, source := range sources {
		if source.isForBusiness() {
			sourceByID[source.InvoiceID] = source
		}
	}
	if len(sourceByID) == 0 {
		return documents, nil
	}
	invoices, err := database.FindAll[model.Invoice](tx.Where("id = ANY(?)", database.UUIDArray(slices.Collect(maps.Keys(sourceByID)))))
	if err != nil {
		return nil, err
	}
	linesByInvoiceID, err := findLinesByInvoiceID(tx, invoices)
	for _, invoice := range invoices {
		documents[invoice.ID] = new(buildUBLDocument(invoice, linesByInvoiceID[invoice.ID], sourceByID[invoice.ID]))
	}
	return documents, err
}

// writeInvoiceFiles writes the PDF and, unless ublDocument is nil, the UBL file.
func writeInvoiceFiles(writer *zip.Writer, source documentSource, ublDocument *ubl.Document) error {
	// A PDF's streams are already compressed.
	if err := writeZipEntry(writer, zip.FileHeader{Name: source.Number + ".pdf", Method: zip.Store, Modified: source.Date.Time()}, source.PDF); err != nil {
		return err
	}
	if ublDocument == nil {
		return nil
	}
	content, err := ubl.RenderInvoice(*ublDocument)
	if err != nil {
		return err
	}
	return writeZipEntry(writer, zip.FileHeader{Name: source.Number + ".xml", Method: zip.Deflate, Modified: source.Date.Time()}, content)
}

func writeZipEntry(writer *zip.Writer, header zip.FileHeader, content []byte) error {
	entry, err := writer.CreateHeader(&header)
	if err != nil {
		return err
	}
	_, err = entry.Write(content)
	return err
}
