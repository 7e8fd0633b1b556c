<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Translate .Title}} · Zeemplan</title>
  <link rel="icon" href="/account-assets/logo.svg">
  <link rel="stylesheet" href="/account-assets/style.css">
</head>
<body>
<header><img src="/account-assets/logo.svg" alt="" width="40" height="40">Zeemplan</header>
<main>
  {{- with .Symbol}}
  <svg class="symbol {{.}}" viewBox="0 0 24 24" aria-hidden="true">
    {{- if eq . "success"}}<path d="m5 12.5 4.5 4.5L19 7.5"/>
    {{- else if eq . "mail"}}<rect x="3" y="5" width="18" height="14" rx="2.5"/><path d="m4 7.5 8 5.5 8-5.5"/>
    {{- else}}<circle cx="12" cy="12" r="9"/><path d="M12 7.5v5.5m0 3.5v.01"/>{{end -}}
  </svg>
  {{- end}}
  <h1>{{.Translate .Title}}</h1>
  {{with .Subject}}<p class="subject">{{.}}</p>{{end}}
  <p>{{.Translate .Introduction}}</p>
  {{- if .Fields}}
  <form method="post" action="{{.BuildPageURL .Language}}">
    <input type="hidden" name="csrf" value="{{.CSRFToken}}">
    {{- range $field := .Fields}}
    {{- $error := $.Translate .Error}}{{$note := or $error ($.Translate .Hint)}}
    <fieldset>
      {{- if .Options}}
      <legend>{{$.Translate .Label}}</legend>
      <div class="options">
        {{- range .Options}}
        <label><input type="radio" name="{{$field.Name}}" value="{{.Value}}" required{{if eq .Value $field.Value}} checked{{end}}>{{$.Translate .Label}}</label>
        {{- end}}
      </div>
      {{- else}}
      <label for="{{.Name}}">{{$.Translate .Label}}</label>
      <input id="{{.Name}}" name="{{.Name}}" type="{{.Type}}" value="{{.Value}}" autocomplete="{{.Autocomplete}}" required
        {{- if .IsReadOnly}} readonly{{end}}{{with .MinLength}} minlength="{{.}}"{{end}}
        {{- if $note}} aria-describedby="{{.Name}}-note"{{end}}{{if $error}} aria-invalid="true" autofocus{{end}}>
      {{- end}}
      {{if $note}}<p id="{{.Name}}-note" class="note"{{if $error}} role="alert"{{end}}>{{$note}}</p>{{end}}
    </fieldset>
    {{- end}}
    <button class="button">{{.Translate .Submit}}</button>
  </form>
  {{- end}}
  {{with .Action}}<a class="button" href="{{$.BuildLinkURL .}}">{{$.Translate .Label}}</a>{{end}}
  {{- with .Links}}
  <div class="links">{{range .}}<a href="{{$.BuildLinkURL .}}">{{$.Translate .Label}}</a>{{end}}</div>
  {{- end}}
</main>
{{- if .Fields}}
<nav>
  <a href="{{.BuildPageURL "nl"}}" lang="nl"{{if eq .Language "nl"}} aria-current="true"{{end}}>Nederlands</a>
  <a href="{{.BuildPageURL "en"}}" lang="en"{{if eq .Language "en"}} aria-current="true"{{end}}>English</a>
</nav>
{{- end}}
</body>
</html>
