package api

import (
	"bytes"
	"context"

	"zeemplan/server/internal/contract"
	"zeemplan/server/internal/importer"
)

func (h handlers) CreateImport(ctx context.Context, request contract.CreateImportRequestObject) (contract.CreateImportResponseObject, error) {
	upload, err := readUploadedFile(request.Body, importer.MaxFileByteCount)
	if err != nil {
		return nil, err
	}
	job, err := h.Imports.ImportFile(ctx, getActor(ctx), importer.File{Name: upload.name, Content: upload.content}, request.Params)
	if job.ID == nil {
		return contract.CreateImport200JSONResponse(job), err
	}
	return contract.CreateImport201JSONResponse(job), err
}

func (h handlers) RequestImportHelp(ctx context.Context, request contract.RequestImportHelpRequestObject) (contract.RequestImportHelpResponseObject, error) {
	upload, err := readUploadedFile(request.Body, importer.MaxFileByteCount)
	if err != nil {
		return nil, err
	}
	return contract.RequestImportHelp204Response{}, h.Imports.RequestHelp(ctx, getActor(ctx), importer.File{Name: upload.name, Content: upload.content})
}

func (h handlers) ListImports(ctx context.Context, request contract.ListImportsRequestObject) (contract.ListImportsResponseObject, error) {
	jobs, err := h.Imports.ListImports(ctx, getActor(ctx), request.Params)
	return contract.ListImports200JSONResponse(jobs), err
}

func (h handlers) GetImport(ctx context.Context, request contract.GetImportRequestObject) (contract.GetImportResponseObject, error) {
	job, err := h.Imports.GetImport(ctx, getActor(ctx), request.ImportID, request.Params.Language)
	return contract.GetImport200JSONResponse(job), err
}

func (h handlers) DownloadRejectedRows(ctx context.Context, request contract.DownloadRejectedRowsRequestObject) (contract.DownloadRejectedRowsResponseObject, error) {
	workbook, err := h.Imports.RenderRejectedRows(ctx, getActor(ctx), request.ImportID, request.Params.Language)
	return contract.DownloadRejectedRows200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: bytes.NewReader(workbook)}, err
}

func (h handlers) DownloadImportTemplate(ctx context.Context, request contract.DownloadImportTemplateRequestObject) (contract.DownloadImportTemplateResponseObject, error) {
	workbook, err := h.Imports.RenderTemplate(ctx, getActor(ctx), request.Params.Language)
	return contract.DownloadImportTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: bytes.NewReader(workbook)}, err
}

func (h handlers) DownloadRelationExport(ctx context.Context, request contract.DownloadRelationExportRequestObject) (contract.DownloadRelationExportResponseObject, error) {
	workbook, err := h.Imports.RenderExport(ctx, getActor(ctx), request.Params.Language)
	return contract.DownloadRelationExport200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: bytes.NewReader(workbook)}, err
}
