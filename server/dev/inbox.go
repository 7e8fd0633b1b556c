package main

import (
	"html/template"
	"net/http"

	"github.com/labstack/echo/v5"

	"zeemplan/server/internal/apperror"
)

var inboxTemplate = template.Must(template.New("inbox").Parse(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Captured messages</title>
<style>
  body { font: 15px/1.5 system-ui; color: #1f2937; background: #f9fafb; max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  main { display: flex; flex-direction: column-reverse; gap: 12px }
  article { background: #fff; border: 1px solid #e5e7eb; border-radius: 12px; padding: 16px }
  small { color: #6b7280 } h2 { font-size: 17px; margin: 0 } p { white-space: pre-wrap; overflow-wrap: anywhere } a { color: #0369a1 }
</style>
<h1>Captured messages</h1>
<main>
{{range $messageIndex, $message := .}}<article>
  <small>{{.Channel}} to {{.To}}</small>
  <h2>{{.Subject}}</h2>
  <p>{{.Body}}</p>
  {{range $attachmentIndex, $_ := .Attachments}}<a href="/dev/inbox/{{$messageIndex}}/{{$attachmentIndex}}">{{.FileName}}</a> {{end}}
</article>
{{else}}<p>No message has been sent since the server started.</p>{{end}}
</main>`))

func (control controller) renderInbox(c *echo.Context) error {
	c.Response().Header().Set(echo.HeaderContentType, echo.MIMETextHTMLCharsetUTF8)
	return inboxTemplate.Execute(c.Response(), control.Inbox.ListMessages())
}

func (control controller) downloadAttachment(c *echo.Context) error {
	messages := control.Inbox.ListMessages()
	messageIndex, err := echo.PathParam[uint](c, "messageIndex")
	if err != nil || messageIndex >= uint(len(messages)) {
		return apperror.NotFound("message")
	}
	attachments := messages[messageIndex].Attachments
	attachmentIndex, err := echo.PathParam[uint](c, "attachmentIndex")
	if err != nil || attachmentIndex >= uint(len(attachments)) {
		return apperror.NotFound("attachment")
	}
	return c.Blob(http.StatusOK, attachments[attachmentIndex].ContentType, attachments[attachmentIndex].Content)
}
