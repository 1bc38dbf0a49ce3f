<!--
  The journal is private, so nothing goes to a cloud backup. A direct transfer
  to a new phone takes async-storage, which holds the settings and all that a
  guest has marked. The rest comes again from it or from the server.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
        <include domain="database" path="RKStorage-journal" />
        <include domain="database" path="RKStorage-wal" />
    </device-transfer>
</data-extraction-rules>
