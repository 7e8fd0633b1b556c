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

const (
	archiveBufferByteCount = 256 << 10
	archiveChunkSize       = 50
	// archiveLookaheadCount is the number of chunks that are read while one is written.
	archiveLookaheadCount = 2
)

var missingUBLNotes = map[contract.Language]struct{ fileName, introduction string }{
	contract.LanguageNL: {"zonder-ubl.txt", "Van deze zakelijke facturen kon geen UBL-bestand worden gemaakt. Kies bij de factuur ‘UBL exporteren’ om te zien waarom."},
	contract.LanguageEN: {"without-ubl.txt", "No UBL file could be made for these business invoices. Choose ‘Export UBL’ on the invoice to see why."},
}

// Archive is a ZIP file of issued invoices that has not been written yet.
type Archive struct {
	// db is not a transaction, because chunks are read concurrently.
	db         *gorm.DB
	language   contract.Language
	invoiceIDs []uuid.UUID
}

type archiveFile struct {
	header  zip.FileHeader
	content []byte
}

// archiveChunk is the result of reading consecutive invoices of an Archive.
type archiveChunk struct {
	files []archiveFile
	// refusedNumbers are the business invoices that cannot be expressed in UBL.
	refusedNumbers []string
	err            error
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
	archive := Archive{db: tx, language: company.Language}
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
	for chunk := range prefetch.Map(slices.Chunk(a.invoiceIDs, archiveChunkSize), archiveLookaheadCount, a.readChunk) {
		if chunk.err != nil {
			return chunk.err
		}
		for _, file := range chunk.files {
			if err := file.write(writer); err != nil {
				return err
			}
		}
		refusedNumbers = append(refusedNumbers, chunk.refusedNumbers...)
	}
	if len(refusedNumbers) > 0 {
		note := missingUBLNotes[a.language]
		text := note.introduction + "\r\n\r\n" + strings.Join(refusedNumbers, "\r\n") + "\r\n"
		file := archiveFile{zip.FileHeader{Name: note.fileName, Modified: a.db.NowFunc()}, []byte(text)}
		if err := file.write(writer); err != nil {
			return err
		}
	}
	return errors.Join(writer.Close(), buffer.Flush())
}

func (a Archive) readChunk(invoiceIDs []uuid.UUID) archiveChunk {
	sources, err := database.ScanAll[documentSource](selectDocumentSources(a.db).
		Where("invoices.id = ANY(?)", database.UUIDArray(invoiceIDs)).Order("invoices.number"))
	if err != nil {
		return archiveChunk{err: err}
	}
	documents, err := findBusinessDocuments(a.db, sources)
	if err != nil {
		return archiveChunk{err: err}
	}
	var chunk archiveChunk
	for _, source := range sources {
		// A PDF's streams are already compressed.
		chunk.files = append(chunk.files, archiveFile{zip.FileHeader{Name: source.Number + ".pdf", Method: zip.Store, Modified: source.Date.Time()}, source.PDF})
		if !source.isForBusiness() {
			continue
		}
		content, err := ubl.RenderInvoice(documents[source.InvoiceID])
		if _, isRefused := errors.AsType[*apperror.Error](err); isRefused {
			chunk.refusedNumbers = append(chunk.refusedNumbers, source.Number)
			continue
		}
		if err != nil {
			return archiveChunk{err: err}
		}
		chunk.files = append(chunk.files, archiveFile{zip.FileHeader{Name: source.Number + ".xml", Method: zip.Deflate, Modified: source.Date.Time()}, content})
	}
	return chunk
}

// findBusinessDocuments returns the UBL document of each source that is for a business, by invoice id.
func findBusinessDocuments(tx *gorm.DB, sources []documentSource) (map[uuid.UUID]ubl.Document, error) {
	documents, sourceByID := map[uuid.UUID]ubl.Document{}, map[uuid.UUID]documentSource{}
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
		documents[invoice.ID] = buildUBLDocument(invoice, linesByInvoiceID[invoice.ID], sourceByID[invoice.ID])
	}
	return documents, err
}

func (f archiveFile) write(writer *zip.Writer) error {
	entry, err := writer.CreateHeader(&f.header)
	if err != nil {
		return err
	}
	_, err = entry.Write(f.content)
	return err
}
