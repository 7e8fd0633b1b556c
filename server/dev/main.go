// Command dev is the development server: the production server with stand-ins, control routes and
// a seeded company.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/labstack/echo/v5"
	"golang.org/x/sync/errgroup"

	"zeemplan/server/dev/devapp"
	"zeemplan/server/dev/devdb"
	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/seed"
)

type commandFlags struct {
	isTemporary, isSeeded bool
	instanceCount         int
}

func main() {
	var flags commandFlags
	flag.BoolVar(&flags.isTemporary, "temporary", false, "use a new database and drop it on exit")
	flag.BoolVar(&flags.isSeeded, "seed", true, "create the demo company")
	flag.IntVar(&flags.instanceCount, "instances", 1, "number of server instances that share the port and the database")
	flag.Parse()
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})))
	if err := runServer(flags); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(flags commandFlags) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	port := cmp.Or(os.Getenv("PORT"), "8080")
	databaseURL := devdb.GetURL()
	if flags.isTemporary {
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
	previewURL := "http://localhost:" + cmp.Or(os.Getenv("PREVIEW_PORT"), "3000")
	options := devapp.Options{
		DatabaseURL: databaseURL,
		PublicURL:   "http://localhost:" + port,
		Clock:       &fakes.Clock{},
		Inbox:       &fakes.Inbox{},
		Logger:      slog.Default(),
	}
	instances := make([]*devapp.App, max(1, flags.instanceCount))
	for index := range instances {
		if instances[index], err = devapp.New(ctx, options); err != nil {
			return err
		}
		registerControlRoutes(instances[index])
		instances[index].Router.GET("/app/", func(c *echo.Context) error { return c.Redirect(http.StatusFound, previewURL) })
	}
	if flags.isSeeded {
		if err := seed.EnsureDemoCompany(ctx, instances[0]); err != nil {
			return fmt.Errorf("seed the demo company: %w", err)
		}
	}
	listener, err := net.Listen("tcp", ":"+port)
	if err != nil {
		return fmt.Errorf("listen on PORT %s: %w", port, err)
	}
	printAddresses(port, previewURL)
	return serveInstances(ctx, instances, listener)
}

// serveInstances lets the instances take turns at accepting connections.
func serveInstances(ctx context.Context, instances []*devapp.App, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, instance := range instances {
		group.Go(func() error { return instance.Serve(ctx, listener) })
	}
	// The first instance to stop closes the listener under the others.
	if err := group.Wait(); !errors.Is(err, net.ErrClosed) {
		return err
	}
	return nil
}

func printAddresses(port, previewURL string) {
	fmt.Printf(`API       http://localhost:%[1]s
Preview   %[2]s
Messages  http://localhost:%[1]s/dev/inbox
Owner     %[3]s / %[5]s
Cleaner   %[4]s / %[5]s
`, port, previewURL, seed.DemoAdminEmail, seed.DemoEmployeeEmail, seed.Password)
}
