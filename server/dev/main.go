// Command dev is the development server: the production server with stand-ins, control routes and
// a seeded company.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/labstack/echo/v5"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/dev/devdb"
	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/seed"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and drop it on exit")
	isSeeded := flag.Bool("seed", true, "create the demo company")
	flag.Parse()
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	if err := runServer(*isTemporary, *isSeeded); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(isTemporary, isSeeded bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	port := cmp.Or(os.Getenv("PORT"), "8080")
	databaseURL := devdb.GetURL()
	if isTemporary {
		if databaseURL, err = devdb.NewTemporaryURL(); err != nil {
			return err
		}
		defer func() { _ = devdb.Drop(context.WithoutCancel(ctx), databaseURL) }()
	}
	if err := devdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	if err := devdb.Claim(ctx, databaseURL); err != nil {
		return err
	}
	application, err := devapp.New(ctx, devapp.Options{
		DatabaseURL: databaseURL,
		PublicURL:   "http://localhost:" + port,
		Clock:       &fakes.Clock{},
		Inbox:       &fakes.Inbox{},
		Logger:      slog.Default(),
	})
	if err != nil {
		return err
	}
	if isSeeded {
		if err := seed.EnsureDemoCompany(ctx, application); err != nil {
			return fmt.Errorf("seed the demo company: %w", err)
		}
	}
	registerControlRoutes(application)
	previewURL := "http://localhost:" + cmp.Or(os.Getenv("PREVIEW_PORT"), "3000")
	application.Router.GET("/app/", func(c *echo.Context) error { return c.Redirect(http.StatusFound, previewURL) })
	listener, err := net.Listen("tcp", ":"+port)
	if err != nil {
		return fmt.Errorf("listen on PORT %s: %w", port, err)
	}
	printAddresses(port, previewURL)
	return application.Serve(ctx, listener)
}

func printAddresses(port, previewURL string) {
	fmt.Printf(`API       http://localhost:%[1]s
Preview   %[2]s
Messages  http://localhost:%[1]s/dev/inbox
Owner     %[3]s / %[5]s
Cleaner   %[4]s / %[5]s
`, port, previewURL, seed.DemoAdminEmail, seed.DemoEmployeeEmail, seed.Password)
}
