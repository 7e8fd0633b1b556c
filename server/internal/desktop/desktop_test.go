package desktop

import (
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/fstest"

	"github.com/labstack/echo/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func requestPath(t *testing.T, path string) *httptest.ResponseRecorder {
	webDirectory := t.TempDir()
	require.NoError(t, os.CopyFS(webDirectory, fstest.MapFS{
		"index.html":         {Data: []byte("<title>Zeemplan</title>")},
		"assets/main.abc.js": {Data: []byte("start()")},
	}))
	router := echo.New()
	require.NoError(t, RegisterRoutes(router, webDirectory))
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, path, nil))
	return response
}

func TestRoot_LeadsToTheApp(t *testing.T) {
	assert.Equal(t, "/app/", requestPath(t, "/").Header().Get("Location"))
}

func TestScreenAddress_ServesThePage(t *testing.T) {
	assert.Equal(t, "<title>Zeemplan</title>", requestPath(t, "/app/relations/1").Body.String())
}

func TestPage_HasAContentSecurityPolicy(t *testing.T) {
	assert.Contains(t, requestPath(t, "/app/").Header().Get("Content-Security-Policy"), "default-src 'self'")
}

func TestOnlyHashedAssets_AreCachedForGood(t *testing.T) {
	for path, expected := range map[string]string{
		"/app/":                   "no-cache",
		"/app/assets/main.abc.js": "public, max-age=31536000, immutable",
		"/app/assets/missing.js":  "",
	} {
		assert.Equal(t, expected, requestPath(t, path).Header().Get("Cache-Control"), path)
	}
}

func TestRegisterRoutes_NamesTheVariableWhenTheBuildIsMissing(t *testing.T) {
	assert.ErrorContains(t, RegisterRoutes(echo.New(), t.TempDir()), "WEB_DIRECTORY")
}
