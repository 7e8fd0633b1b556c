package api

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"zeemplan/server/internal/apperror"
)

type uploadedFile struct {
	name    string
	content []byte
}

// readUploadedFile returns the part named "file", which may have at most maxByteCount bytes.
func readUploadedFile(body *multipart.Reader, maxByteCount int64) (uploadedFile, error) {
	part, err := body.NextPart()
	for err == nil && part.FormName() != "file" {
		part, err = body.NextPart()
	}
	if errors.Is(err, io.EOF) {
		return uploadedFile{}, apperror.Invalid("file", "required", "must be a part of the multipart body")
	}
	var content []byte
	if err == nil {
		content, err = io.ReadAll(io.LimitReader(part, maxByteCount+1))
	}
	if err != nil {
		return uploadedFile{}, apperror.New(http.StatusBadRequest, "bad_request", "multipart body could not be read: %s", err)
	}
	if int64(len(content)) > maxByteCount {
		return uploadedFile{}, apperror.Invalid("file", "file_too_large", "must have at most %d bytes", maxByteCount)
	}
	return uploadedFile{name: part.FileName(), content: content}, nil
}
