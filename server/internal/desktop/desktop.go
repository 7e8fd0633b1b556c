// Package desktop serves the built browser app at /app/.
package desktop

import (
	"fmt"
	"io/fs"
	"net/http"
	"os"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"
)

const (
	appPath   = "/app/"
	indexFile = "index.html"

	// react-native-web writes its styles into the page, and PDFs and logos are shown from blobs.
	contentSecurityPolicy = "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; " +
		"frame-src blob:; object-src blob:; base-uri 'none'; form-action 'self'; frame-ancestors 'self'"
)

// RegisterRoutes serves the app in webDirectory and leads / to it. With an empty webDirectory, /
// leads to the sign-up page.
func RegisterRoutes(router *echo.Echo, webDirectory string) error {
	if webDirectory == "" {
		router.GET("/", newRedirectHandler("/signup"))
		return nil
	}
	files := os.DirFS(webDirectory)
	if _, err := fs.Stat(files, indexFile); err != nil {
		return fmt.Errorf("WEB_DIRECTORY must hold the output of npm run build:web: %w", err)
	}
	router.GET("/", newRedirectHandler(appPath))
	router.GET("/app", newRedirectHandler(appPath))
	routes := router.Group("/app", middleware.SecureWithConfig(middleware.SecureConfig{
		ContentSecurityPolicy: contentSecurityPolicy,
		ContentTypeNosniff:    "nosniff",
		ReferrerPolicy:        "no-referrer",
	}))
	routes.GET("/assets/:name", func(c *echo.Context) error {
		path := "assets/" + c.Param("name")
		if _, err := fs.Stat(files, path); err != nil {
			return echo.ErrNotFound
		}
		// An asset's name holds the hash of its content.
		return serveFile(c, files, path, "public, max-age=31536000, immutable")
	})
	routes.GET("/logo.svg", func(c *echo.Context) error { return serveFile(c, files, "logo.svg", "no-cache") })
	// Every other path is the address of a screen, which the app resolves.
	routes.GET("/*", func(c *echo.Context) error { return serveFile(c, files, indexFile, "no-cache") })
	return nil
}

func serveFile(c *echo.Context, files fs.FS, path, cacheControl string) error {
	c.Response().Header().Set(echo.HeaderCacheControl, cacheControl)
	return c.FileFS(path, files)
}

func newRedirectHandler(path string) echo.HandlerFunc {
	return func(c *echo.Context) error { return c.Redirect(http.StatusFound, path) }
}
