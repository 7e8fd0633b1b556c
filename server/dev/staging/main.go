// Command staging runs the production binary and the built desktop app on an empty temporary
// database, for the desktop tests. The binary has no dev code: this command only provides its SMTP
// server, and lists the captured mail on a port of its own.
package main

import (
	"context"
	"encoding/json"
	"flag"
	"io"
	"log"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"zeemplan/server/dev/devdb"
	"zeemplan/server/dev/fakes"
	"zeemplan/server/dev/process"
)

func main() {
	port := flag.String("port", "8090", "port of the server")
	inboxPort := flag.String("inbox-port", "8091", "port that answers GET /dev/messages")
	flag.Parse()
	if err := runStaging(*port, *inboxPort); err != nil {
		log.Fatal(err)
	}
}

func runStaging(port, inboxPort string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	buildDirectory, err := os.MkdirTemp("", "zeemplan-staging")
	if err != nil {
		return err
	}
	defer func() { _ = os.RemoveAll(buildDirectory) }()
	options := process.Options{Port: port, Environment: []string{"WEB_DIRECTORY=../build/web"}, Log: io.Discard}
	if options.BinaryPath, err = process.BuildBinary(ctx, buildDirectory); err != nil {
		return err
	}
	if options.DatabaseURL, err = devdb.NewTemporaryURL(); err != nil {
		return err
	}
	if err := devdb.CreateIfMissing(ctx, options.DatabaseURL); err != nil {
		return err
	}
	defer func() { _ = devdb.Drop(context.WithoutCancel(ctx), options.DatabaseURL) }()
	inbox := &fakes.Inbox{}
	if options.SMTP, _, err = fakes.StartSMTPCapture(inbox); err != nil {
		return err
	}
	go func() {
		log.Print(http.ListenAndServe("127.0.0.1:"+inboxPort, http.HandlerFunc(func(response http.ResponseWriter, _ *http.Request) {
			_ = json.NewEncoder(response).Encode(map[string]any{"items": inbox.ListMessages()})
		})))
	}()
	server, err := process.Start(ctx, options)
	if err != nil {
		return err
	}
	<-ctx.Done()
	server.Kill()
	return nil
}
