package accountpages

import (
	_ "embed" // Enables the go:embed directives.
	"net/http"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/fonts"
)

var (
	//go:embed assets/style.css
	stylesheet []byte
	//go:embed assets/logo.svg
	logo []byte
)

func registerAssets(router *echo.Echo) {
	addAsset := func(name, contentType string, content []byte) {
		router.GET("/account-assets/"+name, func(c *echo.Context) error {
			c.Response().Header().Set(echo.HeaderCacheControl, "public, max-age=86400")
			return c.Blob(http.StatusOK, contentType, content)
		})
	}
	addAsset("style.css", "text/css; charset=utf-8", stylesheet)
	addAsset("logo.svg", "image/svg+xml", logo)
	addAsset("Inter-Regular.ttf", "font/ttf", fonts.Regular)
	addAsset("Inter-Bold.ttf", "font/ttf", fonts.Bold)
}
