package account_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zeemplan/server/dev/testserver"
	"zeemplan/server/internal/account"
	"zeemplan/server/internal/contract"
)

func uploadLogo(company testserver.Company, content []byte) testserver.Response {
	return company.Admin.SendFile(http.MethodPut, "/company/logo", "logo.png", content)
}

func getLogo(company testserver.Company) *[]byte {
	return testserver.Decode[contract.Logo](company.Admin.Get("/company/logo")).Jpeg
}

func createCompanyWithLogo(t *testing.T) testserver.Company {
	company := testserver.Start(t).CreateCompany()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 20))))
	uploadLogo(company, content.Bytes()).RequireSuccess()
	return company
}

func TestUploadLogo_StoresAJPEG(t *testing.T) {
	assert.Equal(t, "image/jpeg", http.DetectContentType(*getLogo(createCompanyWithLogo(t))))
}

func TestUploadLogo_RejectsAnOversizedFileAndKeepsTheLogo(t *testing.T) {
	company := createCompanyWithLogo(t)

	uploadLogo(company, make([]byte, account.MaxLogoByteCount+1)).RequireFieldError("file", "file_too_large")

	assert.NotNil(t, getLogo(company))
}

func TestUploadLogo_RejectsAJSONBody(t *testing.T) {
	response := testserver.Start(t).CreateCompany().Admin.Send(http.MethodPut, "/company/logo", testserver.JSON{})

	response.RequireError(http.StatusUnsupportedMediaType, "unsupported_media_type")
}

func TestDeleteLogo_RemovesIt(t *testing.T) {
	company := createCompanyWithLogo(t)

	company.Admin.Delete("/company/logo").RequireSuccess()

	assert.Nil(t, getLogo(company))
}
